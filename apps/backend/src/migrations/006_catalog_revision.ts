import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE "catalogRevision" (revision bigint NOT NULL);
    INSERT INTO "catalogRevision" VALUES (0);

    -- The revision is the transaction's id, so an import of many rows writes it once.
    CREATE FUNCTION "reviseCatalog"() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      UPDATE "catalogRevision" SET revision = txid_current() WHERE revision <> txid_current();
      RETURN NULL;
    END $$;

    -- Deferred to the commit, so writers lock the revision last and cannot deadlock on it.
    CREATE CONSTRAINT TRIGGER "reviseOnInsert" AFTER INSERT ON spirits
      INITIALLY DEFERRED FOR EACH ROW WHEN (NEW.status = 'active')
      EXECUTE FUNCTION "reviseCatalog"();

    CREATE CONSTRAINT TRIGGER "reviseOnDelete" AFTER DELETE ON spirits
      INITIALLY DEFERRED FOR EACH ROW WHEN (OLD.status = 'active')
      EXECUTE FUNCTION "reviseCatalog"();

    CREATE CONSTRAINT TRIGGER "reviseOnUpdate" AFTER UPDATE ON spirits
      INITIALLY DEFERRED FOR EACH ROW WHEN (
        'active' IN (OLD.status, NEW.status)
        AND (OLD.status, OLD.name, OLD.type, OLD.style, OLD.producer, OLD.region, OLD."abvPct", OLD."ageYears", OLD.popularity)
        IS DISTINCT FROM
        (NEW.status, NEW.name, NEW.type, NEW.style, NEW.producer, NEW.region, NEW."abvPct", NEW."ageYears", NEW.popularity)
      )
      EXECUTE FUNCTION "reviseCatalog"();
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`
    DROP FUNCTION "reviseCatalog" CASCADE;
    DROP TABLE "catalogRevision";
  `.execute(db);
}
