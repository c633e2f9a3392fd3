import { type Kysely, sql } from "kysely";

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- The row with no country is the default.
    CREATE TABLE "drinkingAges" (
      country text UNIQUE NULLS NOT DISTINCT,
      age integer NOT NULL
    );

    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL CHECK (email = lower(email)),
      "displayName" text NOT NULL,
      tag text NOT NULL,
      "birthDate" date NOT NULL,
      country text NOT NULL,
      role text NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
      taste jsonb NOT NULL DEFAULT '{}',
      "shareTaste" boolean NOT NULL DEFAULT false,
      lxr integer NOT NULL DEFAULT 0 CHECK (lxr >= 0),
      "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
      "suspendedAt" timestamptz(3),
      "deletionRequestedAt" timestamptz(3)
    );
    -- Someone who has left may start afresh before their old account is erased.
    CREATE UNIQUE INDEX ON users (email) WHERE "deletionRequestedAt" IS NULL;

    CREATE TABLE "signInCodes" (
      "emailHash" text PRIMARY KEY,
      "codeHash" text NOT NULL,
      "expiresAt" timestamptz(3) NOT NULL
    );

    CREATE TABLE sessions (
      "tokenHash" text PRIMARY KEY,
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
      "expiresAt" timestamptz(3) NOT NULL
    );
    CREATE INDEX ON sessions ("userId");

    -- The columns are those that rate-limiter-flexible expects.
    CREATE TABLE "rateLimits" (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `.execute(db);
}

export async function down(db: Kysely<unknown>): Promise<void> {
  await sql`DROP TABLE "rateLimits", sessions, "signInCodes", users, "drinkingAges"`.execute(
    db,
  );
}
