import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE "cellarImports" (
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      "fileName" text NOT NULL,
      "addedCount" integer NOT NULL,
      fingerprints jsonb NOT NULL,
      "isUndone" boolean NOT NULL DEFAULT false,
      "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY ("userId", id)
    );
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE "cellarImports"`.execute(db);
}
