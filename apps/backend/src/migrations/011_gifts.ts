import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE gifts (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      "fromUserId" uuid REFERENCES users ON DELETE SET NULL,
      "toUserId" uuid REFERENCES users ON DELETE SET NULL,
      "spiritId" uuid NOT NULL REFERENCES spirits,
      "sourceCellarItemId" uuid REFERENCES "cellarItems" ON DELETE SET NULL,
      message text,
      state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'accepted', 'declined', 'cancelled')),
      "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
      CHECK ("fromUserId" <> "toUserId")
    );
    CREATE INDEX ON gifts ("fromUserId", "createdAt");
    CREATE INDEX ON gifts ("toUserId", "createdAt");
    CREATE INDEX ON gifts ("spiritId");
    CREATE INDEX ON gifts ("sourceCellarItemId");
    CREATE UNIQUE INDEX one_pending_gift_per_bottle ON gifts ("sourceCellarItemId") WHERE state = 'pending';

    ALTER TABLE "cellarItems" ADD COLUMN "giftId" uuid UNIQUE REFERENCES gifts ON DELETE SET NULL;
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`ALTER TABLE "cellarItems" DROP COLUMN "giftId"; DROP TABLE gifts`.execute(
    db,
  );
}
