import { hasAroma } from "@copita/common/compatibility";
import type { Aroma } from "@copita/validators/aroma";
import { MAX_MEMBERS_FOUND, type Recipient } from "@copita/validators/gift";
import type { List } from "@copita/validators/page";
import type { MemberName } from "@copita/validators/user";
import { type SelectQueryBuilder, type SqlBool, sql } from "kysely";
import { notFound } from "@/errors";
import type { Db, Tables } from "@/schema/tables";
import { MEMBER_NAME_COLUMNS } from "@/controllers/members/member-names";
import { isMemberVisibleTo } from "@/controllers/members/visibility";

const RECENT_MEMBERS_SHOWN = 10;

export interface Parties {
  fromUserId: string;
  toUserId: string;
}

interface RecipientWithTaste extends MemberName {
  /** Null unless they have set one and share it. It never leaves the server. */
  sharedTaste: Aroma | null;
}

/** With no text, the members whom the giver last exchanged gifts with. */
export async function searchRecipients(
  db: Db,
  giverId: string,
  text: string,
): Promise<List<MemberName>> {
  const items =
    text === ""
      ? await findRecent(db, giverId)
      : await findByName(db, giverId, text);
  return { items };
}

export async function findRecipient(
  db: Db,
  { fromUserId, toUserId }: Parties,
): Promise<RecipientWithTaste> {
  const { taste, shareTaste, ...name } = await recipientsOpenTo(db, fromUserId)
    .select(["taste", "shareTaste"])
    .where("id", "=", toUserId)
    .executeTakeFirstOrThrow(() => notFound("member"));
  return { ...name, sharedTaste: shareTaste && hasAroma(taste) ? taste : null };
}

export async function describeRecipient(
  db: Db,
  parties: Parties,
): Promise<Recipient> {
  const { sharedTaste, ...name } = await findRecipient(db, parties);
  return { ...name, sharesTaste: sharedTaste !== null };
}

function recipientsOpenTo(
  db: Db,
  giverId: string,
): SelectQueryBuilder<Tables, "users", MemberName> {
  return db
    .selectFrom("users")
    .select(MEMBER_NAME_COLUMNS)
    .where("users.id", "!=", giverId)
    .where(isMemberVisibleTo(giverId));
}

function findByName(
  db: Db,
  giverId: string,
  text: string,
): Promise<MemberName[]> {
  // Folding takes out all punctuation, and LIKE's wildcards with it.
  // As a subquery it runs once, and not for every row.
  const wanted = sql`(SELECT "foldName"(${text}))`;
  return recipientsOpenTo(db, giverId)
    .where(
      sql<SqlBool>`trim(${wanted}) <> '' AND "searchName" LIKE '%' || ${wanted} || '%'`,
    )
    .orderBy(sql`strpos("searchName", ${wanted}), "searchName"`)
    .limit(MAX_MEMBERS_FOUND)
    .execute();
}

function findRecent(db: Db, giverId: string): Promise<MemberName[]> {
  const exchanges = db
    .selectFrom("gifts")
    .select(["toUserId as memberId", "createdAt"])
    .where("fromUserId", "=", giverId)
    .unionAll(
      db
        .selectFrom("gifts")
        .select(["fromUserId as memberId", "createdAt"])
        .where("toUserId", "=", giverId)
        .where("state", "=", "accepted"),
    );
  return recipientsOpenTo(db, giverId)
    .innerJoin(exchanges.as("exchanges"), "memberId", "users.id")
    .groupBy("users.id")
    .orderBy((eb) => eb.fn.max("exchanges.createdAt"), "desc")
    .limit(RECENT_MEMBERS_SHOWN)
    .execute();
}
