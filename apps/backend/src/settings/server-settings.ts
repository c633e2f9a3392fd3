import { existsSync, readFileSync } from "node:fs";
import { z } from "zod";
import { databaseUrlSchema, mediaDirectorySchema, portSchema } from "./fields";

const SECRET_MESSAGE = "Give at least 32 random characters";
const FROM_MESSAGE = "Give the sender, as Copita <codes@example.com>";

const fileTextSchema = z
  .string()
  .refine(existsSync, "There is no such file")
  .transform((path) => readFileSync(path, "utf8"));

export const serverSettingsSchema = z
  .object({
    DATABASE_URL: databaseUrlSchema,
    SECRET: z.string(SECRET_MESSAGE).min(32, SECRET_MESSAGE),
    OPERATOR_NAME: z.string("Give the name of whoever runs this server"),
    OPERATOR_EMAIL: z.email("Give the address that members can write to"),
    SMTP_URL: z.url({
      protocol: /^smtps?$/,
      error: "Give the mail server's address, as smtp://user:password@host:587",
    }),
    SMTP_CA_FILE: fileTextSchema.optional(),
    MAIL_FROM: z.string(FROM_MESSAGE).includes("@", FROM_MESSAGE),
    HOST: z.string().optional(),
    PORT: portSchema,
    TLS_CERT_FILE: fileTextSchema.optional(),
    TLS_KEY_FILE: fileTextSchema.optional(),
    PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    MEDIA_DIR: mediaDirectorySchema,
    RECOGNITION_WORKERS: z.coerce.number().int().min(1).default(2),
    LOG_LEVEL: z.enum(["debug", "info", "warn", "error"]).default("info"),
  })
  .refine(
    ({ TLS_CERT_FILE, TLS_KEY_FILE }) => !TLS_CERT_FILE === !TLS_KEY_FILE,
    {
      path: ["TLS_KEY_FILE"],
      error: "Give it together with TLS_CERT_FILE",
    },
  )
  .refine(
    ({ TLS_CERT_FILE, PROXY_COUNT }) => TLS_CERT_FILE || PROXY_COUNT > 0,
    {
      path: ["TLS_CERT_FILE"],
      error:
        "Give a certificate, or set PROXY_COUNT if a proxy in front of this server ends TLS",
    },
  )
  .transform(
    ({
      TLS_CERT_FILE: cert,
      TLS_KEY_FILE: key,
      SMTP_CA_FILE: smtpCa,
      ...settings
    }) => ({
      ...settings,
      smtpCa,
      tls: cert && key ? { cert, key } : undefined,
    }),
  );
