import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE "scanEvents" (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      "spiritId" uuid REFERENCES spirits ON DELETE SET NULL,
      mode text NOT NULL CHECK (mode IN ('label', 'barcode')),
      confidence double precision,
      "createdAt" timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX ON "scanEvents" ("userId", "createdAt");
    CREATE INDEX ON "scanEvents" ("spiritId");

    -- Kind 'spirit' proposes its pending spirit; kind 'barcode' proposes a barcode for an active one.
    CREATE TABLE suggestions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('spirit', 'barcode')),
      "spiritId" uuid NOT NULL REFERENCES spirits,
      barcode text CHECK (kind = 'spirit' OR barcode IS NOT NULL),
      "photoUrl" text REFERENCES photos ON DELETE SET NULL,
      state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'approved', 'twin', 'rejected')),
      "rejectionReason" text,
      "createdAt" timestamptz(3) NOT NULL DEFAULT now()
    );
    CREATE INDEX ON suggestions ("userId", barcode);
    CREATE INDEX ON suggestions ("spiritId");
    CREATE INDEX ON suggestions ("photoUrl");
    CREATE INDEX ON suggestions ("createdAt", id) WHERE state = 'pending';
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE suggestions, "scanEvents"`.execute(db);
}
