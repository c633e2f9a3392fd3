import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Which spirit each row of a list became, so that it keeps its id at the next import.
    CREATE TABLE "spiritListings" (
      key text PRIMARY KEY,
      "spiritId" uuid NOT NULL REFERENCES spirits ON DELETE CASCADE
    );
    CREATE INDEX ON "spiritListings" ("spiritId");

    -- Imports rewrite the facts of these spirits only.
    CREATE TABLE "importedSpirits" (
      "spiritId" uuid PRIMARY KEY REFERENCES spirits ON DELETE CASCADE
    );

    CREATE TABLE "starterNames" (
      name text PRIMARY KEY,
      "spiritId" uuid NOT NULL REFERENCES spirits ON DELETE CASCADE
    );
    CREATE INDEX ON "starterNames" ("spiritId");

    CREATE TABLE "catalogImports" (fingerprint text PRIMARY KEY);

    -- The barcodes of rows that were too unclear to become spirits.
    CREATE TABLE "looseBarcodes" (
      barcode text PRIMARY KEY,
      name text NOT NULL,
      "bottleMl" integer
    );

    -- Share-alike data, so it stays apart from spirits.
    CREATE TABLE "openFoodFacts" (
      barcode text PRIMARY KEY,
      name text NOT NULL,
      "bottleMl" integer
    );
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE "openFoodFacts", "looseBarcodes", "catalogImports", "starterNames", "importedSpirits", "spiritListings"`.execute(
    db,
  );
}
