import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE "cellarItems" (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      "spiritId" uuid NOT NULL REFERENCES spirits,
      list text NOT NULL CHECK (list IN ('collection', 'wishlist')),
      "bottleMl" integer NOT NULL CHECK ("bottleMl" > 0),
      "remainingMl" integer NOT NULL CHECK ("remainingMl" BETWEEN 0 AND "bottleMl"),
      state text NOT NULL DEFAULT 'sealed' CHECK (state IN ('sealed', 'open', 'finished')),
      "pourMl" integer NOT NULL DEFAULT 40 CHECK ("pourMl" > 0),
      source text NOT NULL DEFAULT 'self' CHECK (source IN ('self', 'gift')),
      price numeric(12, 2),
      "purchaseDate" date,
      shelf text,
      note text,
      "addedAt" timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX ON "cellarItems" ("userId");
    CREATE INDEX ON "cellarItems" ("spiritId");
    CREATE UNIQUE INDEX one_wish_per_spirit ON "cellarItems" ("userId", "spiritId") WHERE list = 'wishlist';

    CREATE TABLE pours (
      id uuid NOT NULL,
      "cellarItemId" uuid NOT NULL REFERENCES "cellarItems" ON DELETE CASCADE,
      ml integer NOT NULL CHECK (ml >= 0),
      "pouredAt" timestamptz(3) NOT NULL DEFAULT now(),
      "undoneAt" timestamptz(3),
      PRIMARY KEY ("cellarItemId", id)
    );

    -- The adds and edits that were applied. They outlive their bottle, so that a repeat revives nothing.
    CREATE TABLE "cellarWrites" (
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      PRIMARY KEY ("userId", id)
    );
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE "cellarWrites", pours, "cellarItems"`.execute(db);
}
