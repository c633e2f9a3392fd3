import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Share-alike data, so it stays apart from spirits.
    CREATE TABLE "openFoodFacts" (
      barcode text PRIMARY KEY,
      name text NOT NULL,
      "bottleMl" integer
    );
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE "openFoodFacts"`.execute(db);
}
