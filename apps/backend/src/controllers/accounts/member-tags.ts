import { randomInt } from "node:crypto";
import { type SqlBool, sql } from "kysely";
import type { Db } from "@/schema/tables";

// No characters that are read as one another, such as 0 and O.
const TAG_ALPHABET = "23456789BCDFGHJKMNPQRSTVWXYZ";
const TAG_LENGTH = 4;

// "searchName" holds both the name and the tag.
const HAS_A_DOUBLE = sql<SqlBool>`EXISTS (
  SELECT FROM users AS other WHERE other."searchName" = users."searchName" AND other.id <> users.id
)`;

export function randomTag(): string {
  return Array.from(
    { length: TAG_LENGTH },
    () => TAG_ALPHABET[randomInt(TAG_ALPHABET.length)],
  ).join("");
}

/** Gives the member a new tag if someone of the same name has theirs. */
export async function keepTagDistinct(db: Db, userId: string): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable("users")
    .set({ tag: randomTag() })
    .where("id", "=", userId)
    .where(HAS_A_DOUBLE)
    .executeTakeFirst();
  if (numUpdatedRows > 0) await keepTagDistinct(db, userId);
}
