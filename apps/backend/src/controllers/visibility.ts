import { type Expression, type SqlBool, sql } from "kysely";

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
  return sql`(users."deletionRequestedAt" IS NULL AND users."suspendedAt" IS NULL AND ${isNotBlocked(viewerId, "users.id")})`;
}
