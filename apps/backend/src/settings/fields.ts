import { z } from "zod";

export const databaseUrlSchema = z.url({
  protocol: /^postgres(ql)?$/,
  error: "Give PostgreSQL's address, as postgres://user:password@host/database",
});

const PORT_MESSAGE = "Give a port from 0 to 65535";

export const portSchema = z.coerce
  .number(PORT_MESSAGE)
  .int(PORT_MESSAGE)
  .min(0, PORT_MESSAGE)
  .max(65_535, PORT_MESSAGE)
  .default(3000);

export const mediaDirectorySchema = z.string().default("data/media");
