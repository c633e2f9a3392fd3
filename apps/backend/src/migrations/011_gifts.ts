import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE gifts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      "fromUserId" uuid REFERENCES users ON DELETE SET NULL,
      "toUserId" uuid REFERENCES users ON DELETE SET NULL,
      "spiritId" uuid NOT NULL REFERENCES spirits,
      "sourceCellarItemId" uuid REFERENCES "cellarItems" ON DELETE SET NULL,
      message text,
      state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'accepted', 'declined', 'cancelled')),
      "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
      CHECK ("fromUserId" <> "toUserId")
    );
    CREATE INDEX ON gifts ("fromUserId", "createdAt");
    CREATE INDEX ON gifts ("toUserId", "createdAt");
    CREATE INDEX ON gifts ("spiritId");
    CREATE INDEX ON gifts ("sourceCellarItemId");
    CREATE UNIQUE INDEX one_pending_gift_per_bottle ON gifts ("sourceCellarItemId") WHERE state = 'pending';

    ALTER TABLE "cellarItems" ADD COLUMN "giftId" uuid UNIQUE REFERENCES gifts ON DELETE SET NULL;

    CREATE EXTENSION IF NOT EXISTS unaccent;
    CREATE EXTENSION IF NOT EXISTS pg_trgm;

    -- "Zoë O'Neil #4K7Q" becomes " zoe oneil 4k7q". The space before each word marks where it starts.
    CREATE FUNCTION "foldName"(name text) RETURNS text IMMUTABLE PARALLEL SAFE
    RETURN ' ' || trim(regexp_replace(
      replace(lower(unaccent('unaccent', name)), '''', '') COLLATE "C", '[[:punct:][:space:]]+', ' ', 'g'
    ));

    ALTER TABLE users ADD "searchName" text COLLATE "C"
      GENERATED ALWAYS AS ("foldName"("displayName" || ' ' || tag)) STORED;
    CREATE INDEX members_by_name ON users USING gin ("searchName" gin_trgm_ops) WITH (fastupdate = off);
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`
    ALTER TABLE users DROP "searchName";
    DROP FUNCTION "foldName";
    ALTER TABLE "cellarItems" DROP "giftId";
    DROP TABLE gifts;
  `.execute(db);
}
