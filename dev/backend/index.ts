import { pino } from "pino";
import { buildApi } from "@/app";
import { prepareDatabase } from "@/prepare-database";
import { connect } from "@/schema/connection";
import { startServer, startServices } from "@/server";
import { readSettings } from "@/settings/read-settings";
import { createMailbox, signInCodeIn } from "../stand-ins/server/mailbox";
import { importListsOnce } from "./catalog";
import { seedDemoOnce } from "./demo";
import { requireDatabase } from "./dev-database";
import { withDevRoutes } from "./dev-routes";
import { devSettingsSchema } from "./settings";
import { DEV_SITE } from "./site";

const settings = readSettings(devSettingsSchema);
await requireDatabase(settings.DATABASE_URL);

const connection = connect(settings.DATABASE_URL);
console.log("Bringing the database up to date…");
await prepareDatabase(connection);
await importListsOnce(connection.db, settings.CATALOG_DIR);

const mailbox = createMailbox((mail) =>
  console.log(`The code for ${mail.to} is ${signInCodeIn(mail)}`),
);
const services = await startServices(connection, {
  ...DEV_SITE,
  mailer: mailbox,
  recognitionWorkers: 1,
  mediaDirectory: settings.MEDIA_DIR,
  logger: pino({ level: "warn" }),
});
await seedDemoOnce(services);

const api = withDevRoutes(buildApi(services), mailbox);
const port = await startServer(api, services, { port: settings.PORT });
console.log(`The API is at http://localhost:${port}`);
