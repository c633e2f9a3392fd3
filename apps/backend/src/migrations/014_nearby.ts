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
    CREATE INDEX "sightingsByPlace" ON sightings (lat, lng) INCLUDE ("createdAt", "userId", "spiritId");
    CREATE INDEX ON sightings ("spiritId");

    -- The cells whose sightings changed lately, which tells each instance what to count again.
    -- It is a log because a counter would make all the scans of a city wait for one row.
    CREATE TABLE "sightingChanges" (
      id bigint GENERATED ALWAYS AS IDENTITY,
      lat smallint NOT NULL,
      lng smallint NOT NULL,
      "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY (lat, lng, id)
    );

    CREATE FUNCTION "logSightingChange"() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      IF TG_OP <> 'INSERT' THEN
        INSERT INTO "sightingChanges" (lat, lng) VALUES (OLD.lat, OLD.lng);
      END IF;
      IF TG_OP <> 'DELETE' THEN
        INSERT INTO "sightingChanges" (lat, lng) VALUES (NEW.lat, NEW.lng);
      END IF;
      RETURN NULL;
    END $$;

    CREATE TRIGGER "logChange" AFTER INSERT OR UPDATE OR DELETE ON sightings
      FOR EACH ROW EXECUTE FUNCTION "logSightingChange"();
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`
    DROP TABLE sightings, "sightingChanges";
    DROP FUNCTION "logSightingChange";
  `.execute(db);
}
