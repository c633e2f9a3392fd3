import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE "cellarImports" (
      id uuid PRIMARY KEY,
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      "cellarItemIds" uuid[] NOT NULL,
      "createdAt" timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX ON "cellarImports" ("userId");
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE "cellarImports"`.execute(db);
}
