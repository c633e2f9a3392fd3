import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE INDEX spirits_by_popularity ON spirits (popularity DESC, id DESC) WHERE status = 'active';
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP INDEX spirits_by_popularity`.execute(db);
}
