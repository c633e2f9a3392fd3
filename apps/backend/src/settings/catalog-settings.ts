import { z } from "zod";
import { databaseUrlSchema } from "./fields";

export const DEFAULT_CATALOG_DIR = "data/catalog";

export const catalogSettingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  CATALOG_DIR: z.string().default(DEFAULT_CATALOG_DIR),
});
