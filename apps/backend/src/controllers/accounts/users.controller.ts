import { levelOf } from "@copita/common/lxr";
import type { User, UserChanges } from "@copita/validators/user";
import type { Insertable } from "kysely";
import type { Db, Tables, Trx } from "@/schema/tables";
import { EARNED_BADGES } from "@/controllers/rewards/badges.controller";
import { keepTagDistinct, randomTag } from "./member-tags";

export type NewUser = Omit<Insertable<Tables["users"]>, "tag">;

export async function insertUser(db: Db, user: NewUser): Promise<string> {
  const { id } = await db
    .insertInto("users")
    .values({ ...user, tag: randomTag() })
    .returning("id")
    .executeTakeFirstOrThrow();
  await keepTagDistinct(db, id);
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
    .select(EARNED_BADGES.as("badges"))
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
  if (changes.displayName) await keepTagDistinct(db, userId);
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

/** Also locks the member, so that a write that was under way cannot outlive their deletion. */
export async function hasLeft(db: Db, userId: string): Promise<boolean> {
  const { deletionRequestedAt } = await db
    .selectFrom("users")
    .select("deletionRequestedAt")
    .where("id", "=", userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return deletionRequestedAt !== null;
}
