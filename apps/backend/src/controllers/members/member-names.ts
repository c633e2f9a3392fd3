import type { MemberName } from "@copita/validators/user";
import { expressionBuilder, type RawBuilder, sql } from "kysely";
import { jsonObjectFrom } from "kysely/helpers/postgres";
import type { Tables } from "@/schema/tables";

export const MEMBER_NAME_COLUMNS = [
  "users.id",
  "users.displayName",
  "users.tag",
] as const;

/** The member that `column` points to, to select as one nested field. Null once they have left. */
export function memberNameOf(column: string): RawBuilder<MemberName | null> {
  return jsonObjectFrom(
    expressionBuilder<Tables>()
      .selectFrom("users")
      .select(MEMBER_NAME_COLUMNS)
      .where("users.id", "=", sql.ref<string>(column))
      .where("users.deletionRequestedAt", "is", null),
  );
}
