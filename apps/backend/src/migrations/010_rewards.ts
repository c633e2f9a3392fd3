import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The source is the scan, review, gift or suggestion that earned the points, so each earns once.
    CREATE TABLE "lxrEvents" (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      reason text NOT NULL,
      "sourceId" uuid NOT NULL,
      points integer NOT NULL,
      "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
      UNIQUE ("sourceId", reason)
    );
    CREATE INDEX ON "lxrEvents" ("userId", "createdAt");

    CREATE TABLE badges (
      code text PRIMARY KEY,
      title text NOT NULL,
      rule text NOT NULL,
      measure text NOT NULL,
      goal integer NOT NULL
    );

    CREATE TABLE "userBadges" (
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      "badgeCode" text NOT NULL REFERENCES badges,
      "earnedAt" timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY ("userId", "badgeCode")
    );
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE "userBadges", badges, "lxrEvents"`.execute(db);
}
