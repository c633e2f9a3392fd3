import { randomInt } from "node:crypto";
import { levelOf } from "@copita/common/lxr";
import type { User, UserChanges } from "@copita/validators/user";
import type { Insertable } from "kysely";
import { jsonArrayFrom } from "kysely/helpers/postgres";
import type { Db, Tables, Trx } from "@/schema/tables";

// No characters that are read as one another, such as 0 and O.
const TAG_ALPHABET = "23456789BCDFGHJKMNPQRSTVWXYZ";
const TAG_LENGTH = 4;

export type NewUser = Omit<Insertable<Tables["users"]>, "tag">;

export async function insertUser(db: Db, user: NewUser): Promise<string> {
  const tag = Array.from(
    { length: TAG_LENGTH },
    () => TAG_ALPHABET[randomInt(TAG_ALPHABET.length)],
  ).join("");
  const { id } = await db
    .insertInto("users")
    .values({ ...user, tag })
    .returning("id")
    .executeTakeFirstOrThrow();
  return id;
}

export function findAccount(
  db: Db,
  email: string,
): Promise<{ id: string; suspendedAt: string | null } | undefined> {
  return db
    .selectFrom("users")
    .select(["id", "suspendedAt"])
    .where("email", "=", email)
    .where("deletionRequestedAt", "is", null)
    .executeTakeFirst();
}

export async function readUser(db: Db, userId: string): Promise<User> {
  const badges = db
    .selectFrom("userBadges")
    .innerJoin("badges", "badges.code", "userBadges.badgeCode")
    .select(["code", "title"])
    .where("userId", "=", userId)
    .orderBy("earnedAt");
  const user = await db
    .selectFrom("users")
    .select([
      "id",
      "email as authId",
      "displayName",
      "tag",
      "birthDate",
      "country",
      "role",
      "taste",
      "shareTaste",
      "lxr",
      "createdAt",
    ])
    .select(jsonArrayFrom(badges).as("badges"))
    .where("id", "=", userId)
    .executeTakeFirstOrThrow();
  return { ...user, level: levelOf(user.lxr) };
}

export async function changeUser(
  db: Db,
  userId: string,
  changes: UserChanges,
): Promise<User> {
  await db.updateTable("users").set(changes).where("id", "=", userId).execute();
  return readUser(db, userId);
}

/** Makes a member's writes take turns until the transaction ends, so that a count stays true. */
export async function lockUser(trx: Trx, userId: string): Promise<void> {
  await trx
    .selectFrom("users")
    .select("id")
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .execute();
}
