import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE "catalogRevision" (revision bigint NOT NULL);
    INSERT INTO "catalogRevision" VALUES (0);
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE "catalogRevision"`.execute(db);
}
