import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Where a scan or a review was made, in whole hundredths of a degree.
    CREATE TABLE sightings (
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      "spiritId" uuid NOT NULL REFERENCES spirits ON DELETE CASCADE,
      "sourceId" uuid NOT NULL,
      lat smallint NOT NULL,
      lng smallint NOT NULL,
      "createdAt" timestamptz(3) NOT NULL,
      PRIMARY KEY ("userId", "sourceId")
    );
    CREATE INDEX ON sightings (lat, lng, "createdAt");
    CREATE INDEX ON sightings ("spiritId");
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE sightings`.execute(db);
}
