import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE blocks (
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      "blockedId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
      PRIMARY KEY ("userId", "blockedId")
    );
    CREATE INDEX ON blocks ("blockedId");

    CREATE TABLE decisions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      "moderatorId" uuid REFERENCES users ON DELETE SET NULL,
      action text NOT NULL,
      subject text NOT NULL,
      "createdAt" timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX ON decisions ("moderatorId");

    CREATE INDEX suspended_members ON users ("suspendedAt") WHERE "suspendedAt" IS NOT NULL;
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP INDEX suspended_members; DROP TABLE decisions, blocks`.execute(
    db,
  );
}
