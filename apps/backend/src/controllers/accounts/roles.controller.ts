import type { Role } from "@copita/validators/user";
import type { Db } from "@/schema/tables";
import { findAccount } from "./users.controller";

/** False if no member has the address. */
export async function setRole(
  db: Db,
  email: string,
  role: Role,
): Promise<boolean> {
  const account = await findAccount(db, email.trim().toLowerCase());
  if (!account) return false;

  await db
    .updateTable("users")
    .set({ role })
    .where("id", "=", account.id)
    .execute();
  return true;
}
