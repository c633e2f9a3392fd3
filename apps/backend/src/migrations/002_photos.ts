import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- No cascade from users: a photo's file has to go before its row does.
    CREATE TABLE photos (
      url text PRIMARY KEY,
      "userId" uuid REFERENCES users,
      "originalName" text NOT NULL,
      "createdAt" timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX ON photos ("userId");
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE photos`.execute(db);
}
