import { type Expression, type SqlBool, sql } from "kysely";

/** The rows of `users` whose member has neither left nor been suspended. */
export const IS_CURRENT_MEMBER = sql<SqlBool>`(users."deletionRequestedAt" IS NULL AND users."suspendedAt" IS NULL)`;

/** True unless the viewer and the member in `column` have a block between them, made by either. */
export function isNotBlocked(
  viewerId: string,
  column: string,
): Expression<SqlBool> {
  const other = sql.ref(column);
  return sql`NOT EXISTS (
    SELECT FROM blocks
    WHERE (blocks."userId", blocks."blockedId") IN ((${viewerId}::uuid, ${other}), (${other}, ${viewerId}::uuid))
  )`;
}

/** The rows of `users` that the viewer may find, open and give to. */
export function isMemberVisibleTo(viewerId: string): Expression<SqlBool> {
  return sql`(${IS_CURRENT_MEMBER} AND ${isNotBlocked(viewerId, "users.id")})`;
}
