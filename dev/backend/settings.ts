import { existsSync } from "node:fs";
import { z } from "zod";
import { DEFAULT_CATALOG_DIR } from "@/settings/catalog-settings";
import {
  databaseUrlSchema,
  mediaDirectorySchema,
  portSchema,
} from "@/settings/fields";
import { DEV_DATABASE_URL } from "./databases";

// Lists kept beside the checkout serve every clone, so they are downloaded once.
const SHARED_CATALOG_DIR = "../shared/catalog";

export const devSettingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema.default(DEV_DATABASE_URL),
  PORT: portSchema,
  MEDIA_DIR: mediaDirectorySchema,
  CATALOG_DIR: z
    .string()
    .default(
      existsSync(SHARED_CATALOG_DIR) ? SHARED_CATALOG_DIR : DEFAULT_CATALOG_DIR,
    ),
});
