import { buildApi } from "@/app";
import { createSmtpMailer } from "@/gateways/mailer";
import { createLogger } from "@/logging";
import { prepareDatabase } from "@/prepare-database";
import { connect } from "@/schema/connection";
import { startServer, startServices } from "@/server";
import { readSettings } from "@/settings/read-settings";
import { serverSettingsSchema } from "@/settings/server-settings";

const settings = readSettings(serverSettingsSchema);
const logger = createLogger(settings.LOG_LEVEL);

const connection = connect(settings.DATABASE_URL);
await prepareDatabase(connection);

const services = await startServices(connection, {
  mailer: createSmtpMailer({
    url: settings.SMTP_URL,
    from: settings.MAIL_FROM,
    ca: settings.smtpCa,
    logger,
  }),
  logger,
  secret: settings.SECRET,
  operator: { name: settings.OPERATOR_NAME, email: settings.OPERATOR_EMAIL },
  proxyCount: settings.PROXY_COUNT,
  mediaDirectory: settings.MEDIA_DIR,
  recognitionWorkers: settings.RECOGNITION_WORKERS,
});
const port = await startServer(buildApi(services), services, {
  port: settings.PORT,
  hostname: settings.HOST,
  tls: settings.tls,
});
logger.info({ port }, "Listening");
