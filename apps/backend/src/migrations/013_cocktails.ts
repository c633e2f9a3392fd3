import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE cocktails (
      id text PRIMARY KEY,
      name text NOT NULL,
      glass text NOT NULL,
      tint text NOT NULL,
      garnish text,
      steps text NOT NULL,
      ingredients jsonb NOT NULL
    );

    CREATE TABLE "pantryItems" (
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      ingredient text NOT NULL,
      PRIMARY KEY ("userId", ingredient)
    );
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE "pantryItems", cocktails`.execute(db);
}
