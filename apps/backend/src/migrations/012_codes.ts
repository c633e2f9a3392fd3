import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE "tradeShows" (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name text NOT NULL,
      city text NOT NULL,
      "startDate" date NOT NULL
    );
    CREATE UNIQUE INDEX ON "tradeShows" (lower(name), lower(city), "startDate");

    CREATE TABLE codes (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      code text NOT NULL UNIQUE CHECK (code = upper(code)),
      kind text NOT NULL CHECK (kind IN ('promo', 'referral', 'tradeshow')),
      offer text NOT NULL,
      "tradeShowId" uuid REFERENCES "tradeShows",
      "expiresAt" timestamptz(3) NOT NULL,
      "maxUses" integer NOT NULL,
      uses integer NOT NULL DEFAULT 0 CHECK (uses <= "maxUses"),
      "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
      CHECK ((kind = 'tradeshow') = ("tradeShowId" IS NOT NULL))
    );
    CREATE INDEX ON codes ("createdAt", id);

    CREATE TABLE redemptions (
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      code text NOT NULL REFERENCES codes (code),
      "redeemedAt" timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY ("userId", code)
    );

    CREATE TABLE "userTradeShows" (
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      "tradeShowId" uuid NOT NULL REFERENCES "tradeShows",
      PRIMARY KEY ("userId", "tradeShowId")
    );
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE "userTradeShows", redemptions, codes, "tradeShows"`.execute(
    db,
  );
}
