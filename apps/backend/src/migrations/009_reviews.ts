import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A review outlives its author, as "Former member".
    CREATE TABLE reviews (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      "userId" uuid REFERENCES users ON DELETE SET NULL,
      "spiritId" uuid NOT NULL REFERENCES spirits,
      rating double precision NOT NULL CHECK (rating BETWEEN 1 AND 5),
      aroma jsonb,
      nose text NOT NULL DEFAULT '',
      palate text NOT NULL DEFAULT '',
      finish text NOT NULL DEFAULT '',
      "photoUrl" text REFERENCES photos ON DELETE SET NULL,
      "reportCount" integer NOT NULL DEFAULT 0,
      state text NOT NULL DEFAULT 'visible' CHECK (state IN ('visible', 'hidden', 'deleted')),
      -- Outlasts a deletion, so that writing the review again does not unhide it.
      "hiddenBy" text CHECK ("hiddenBy" IN ('reports', 'moderator')),
      "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
      "updatedAt" timestamptz(3) NOT NULL DEFAULT now(),
      UNIQUE ("userId", "spiritId")
    );
    CREATE INDEX ON reviews ("spiritId", "createdAt", id);
    CREATE INDEX ON reviews ("photoUrl") WHERE "photoUrl" IS NOT NULL;

    -- Where a spirit's page looks for similar bottles.
    CREATE INDEX spirits_by_style ON spirits ((type || coalesce(style, '')), popularity DESC) WHERE status = 'active';

    -- A report is about either a review or a member.
    CREATE TABLE reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      "reporterId" uuid REFERENCES users ON DELETE SET NULL,
      "reviewId" uuid REFERENCES reviews ON DELETE CASCADE,
      "memberId" uuid REFERENCES users ON DELETE CASCADE,
      reason text NOT NULL,
      "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
      "closedAt" timestamptz(3),
      CHECK (num_nonnulls("reviewId", "memberId") = 1)
    );
    CREATE UNIQUE INDEX ON reports ("reviewId", "reporterId") WHERE "closedAt" IS NULL;
    CREATE UNIQUE INDEX ON reports ("memberId", "reporterId") WHERE "closedAt" IS NULL;
    CREATE INDEX ON reports ("reporterId");
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP INDEX spirits_by_style; DROP TABLE reports, reviews`.execute(
    db,
  );
}
