import { type Kysely, sql } from "kysely";

const AROMA_FAMILIES = [
  "citrus",
  "floral",
  "fruity",
  "spicy",
  "woody",
  "peaty",
  "smoky",
  "sweet",
  "herbal",
  "nutty",
];

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

    ALTER TABLE spirits ADD "searchTerms" tsvector NOT NULL DEFAULT '';
    -- With fastupdate, searches after an import would read through its whole backlog.
    CREATE INDEX ON spirits USING gin ("searchTerms") WITH (fastupdate = off) WHERE status = 'active';

    CREATE INDEX spirits_by_popularity ON spirits ((-popularity::float8), "searchText", id) WHERE status = 'active';
    CREATE INDEX spirits_by_name ON spirits ("searchText", id) WHERE status = 'active';
    CREATE INDEX spirits_by_rating ON spirits (
      (-coalesce("ratingAvg", 0)), (-"ratingCount"::float8), (-popularity::float8), "searchText", id
    ) WHERE status = 'active';
    CREATE INDEX spirits_by_country ON spirits (country, type) WHERE status = 'active';
    CREATE INDEX spirits_by_age ON spirits ("ageYears") WHERE status = 'active';

    -- What a typo can be corrected to. A word that has left the catalog may stay: it finds nothing.
    CREATE TABLE "catalogWords" (word text COLLATE "C" PRIMARY KEY);
    CREATE INDEX ON "catalogWords" (dmetaphone(word), length(word));

    CREATE FUNCTION "recordCatalogWords"() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
      INSERT INTO "catalogWords"
      SELECT ltrim(lexeme, '=#@') FROM unnest(NEW."searchTerms") ORDER BY 1
      ON CONFLICT DO NOTHING;
      RETURN NULL;
    END $$;

    CREATE TRIGGER "recordWords" AFTER INSERT OR UPDATE OF "searchTerms", status ON spirits
      FOR EACH ROW WHEN (NEW.status = 'active') EXECUTE FUNCTION "recordCatalogWords"();
  `.execute(db);

  // Ranking the catalog by taste is several times quicker on numbers than on JSON.
  const aromaColumns = AROMA_FAMILIES.map(
    (family) => sql`ADD ${sql.id(`${family}Aroma`)} float8
      GENERATED ALWAYS AS (coalesce(("communityAroma" ->> ${sql.lit(family)})::float8, 0)) STORED`,
  );
  await sql`ALTER TABLE spirits ${sql.join(aromaColumns)}`.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  const aromaColumns = AROMA_FAMILIES.map(
    (family) => sql`DROP ${sql.id(`${family}Aroma`)}`,
  );
  await sql`
    DROP FUNCTION "recordCatalogWords" CASCADE;
    DROP TABLE "catalogWords";
    DROP INDEX spirits_by_popularity, spirits_by_name, spirits_by_rating, spirits_by_country, spirits_by_age;
    ALTER TABLE spirits DROP "searchTerms", ${sql.join(aromaColumns)};
  `.execute(db);
}
