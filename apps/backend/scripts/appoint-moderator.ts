import { parseArgs } from "node:util";
import { z } from "zod";
import { setRole } from "@/controllers/accounts/roles.controller";
import { connect } from "@/schema/connection";
import { databaseUrlSchema } from "@/settings/fields";
import { readSettings } from "@/settings/read-settings";

const { values, positionals } = parseArgs({
  options: { dismiss: { type: "boolean" } },
  allowPositionals: true,
});
const [email] = positionals;
if (!email) {
  console.error(
    "Give the member's e-mail address. Add --dismiss to take the role away.",
  );
  process.exit(1);
}

const { DATABASE_URL } = readSettings(
  z.object({ DATABASE_URL: databaseUrlSchema }),
);
const { db, close } = connect(DATABASE_URL);
const role = values.dismiss ? "member" : "moderator";
const isMember = await setRole(db, email, role).finally(close);
if (!isMember) {
  console.error(
    `No member has the address ${email}. They sign up in the app first.`,
  );
  process.exit(1);
}
console.log(`${email} is now a ${role}.`);
