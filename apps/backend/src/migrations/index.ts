import { type Kysely, type Migration, Migrator } from "kysely";
import * as accounts from "./001_accounts";
import * as photos from "./002_photos";
import * as spirits from "./003_spirits";
import * as catalogSources from "./004_catalog_sources";
import * as search from "./005_search";
import * as catalogRevision from "./006_catalog_revision";
import * as scans from "./007_scans";
import * as cellar from "./008_cellar";
import * as reviews from "./009_reviews";
import * as rewards from "./010_rewards";
import * as gifts from "./011_gifts";
import * as codes from "./012_codes";
import * as cocktails from "./013_cocktails";
import * as nearby from "./014_nearby";
import * as moderation from "./015_moderation";
import * as cellarImports from "./016_cellar_imports";

export const MIGRATIONS: Record<string, Migration> = {
  "001_accounts": accounts,
  "002_photos": photos,
  "003_spirits": spirits,
  "004_catalog_sources": catalogSources,
  "005_search": search,
  "006_catalog_revision": catalogRevision,
  "007_scans": scans,
  "008_cellar": cellar,
  "009_reviews": reviews,
  "010_rewards": rewards,
  "011_gifts": gifts,
  "012_codes": codes,
  "013_cocktails": cocktails,
  "014_nearby": nearby,
  "015_moderation": moderation,
  "016_cellar_imports": cellarImports,
};

/** Kysely holds a lock while it migrates, so instances that start together take turns. */
export async function applyMigrations<Tables>(
  db: Kysely<Tables>,
): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
