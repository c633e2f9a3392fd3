import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE spirits (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name text NOT NULL,
      type text NOT NULL CHECK (
        type IN ('whisky', 'bourbon', 'rum', 'gin', 'cognac', 'tequila', 'mezcal', 'vodka', 'other')
      ),
      style text,
      producer text,
      country text,
      region text,
      "abvPct" double precision,
      "ageYears" integer,
      "imageUrl" text REFERENCES photos ON DELETE SET NULL,
      "officialNotes" text,
      popularity integer NOT NULL DEFAULT 0,
      "searchText" text NOT NULL,
      "editedFields" text[] NOT NULL DEFAULT '{}',
      "ratingAvg" double precision,
      "ratingCount" integer NOT NULL DEFAULT 0,
      "ratingSpread" integer[] NOT NULL DEFAULT '{0,0,0,0,0}',
      "communityAroma" jsonb NOT NULL DEFAULT '{}',
      status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'pending', 'merged')),
      "mergedIntoId" uuid REFERENCES spirits,
      "ownerId" uuid REFERENCES users ON DELETE SET NULL,
      "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
      CHECK ((status = 'merged') = ("mergedIntoId" IS NOT NULL))
    );
    CREATE INDEX ON spirits ("mergedIntoId") WHERE "mergedIntoId" IS NOT NULL;
    CREATE INDEX ON spirits ("ownerId") WHERE "ownerId" IS NOT NULL;
    CREATE INDEX ON spirits ("imageUrl") WHERE "imageUrl" IS NOT NULL;

    -- Batches can share a barcode, so it is not unique alone.
    CREATE TABLE barcodes (
      barcode text NOT NULL CHECK (length(barcode) = 14),
      "spiritId" uuid NOT NULL REFERENCES spirits ON DELETE CASCADE,
      "bottleMl" integer,
      PRIMARY KEY (barcode, "spiritId")
    );
    CREATE INDEX ON barcodes ("spiritId");
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE barcodes, spirits`.execute(db);
}
