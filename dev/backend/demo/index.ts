import { sql } from "kysely";
import { deleteAccount } from "@/controllers/accounts/deletion.controller";
import { eraseMember } from "@/jobs/erasure";
import type { Db } from "@/schema/tables";
import type { Services } from "@/services";
import { seedDemoCellar } from "./cellar";
import { seedDemoCocktails } from "./cocktails";
import { seedDemoGifts } from "./gifts";
import { DEMO_EMAILS, seedDemoMembers } from "./members";
import { seedDemoModeration } from "./moderation";
import { seedDemoReviews } from "./reviews";

const SUBJECTS = {
  cellars: seedDemoCellar,
  reviews: seedDemoReviews,
  "gifts and codes": seedDemoGifts,
  "pantries and nearby activity": seedDemoCocktails,
  "reports and suggestions": seedDemoModeration,
};

/** Fills a database that has no members yet. A run that was cut short is undone and starts over. */
export async function seedDemoOnce(services: Services): Promise<void> {
  const { db } = services;
  if (await wasCutShort(db)) await removeDemoMembers(services);
  if (await hasMembers(db)) return;

  await sql`CREATE TABLE IF NOT EXISTS "unfinishedDemo" ()`.execute(db);
  const members = await seedDemoMembers(services);
  for (const [subject, seed] of Object.entries(SUBJECTS)) {
    console.log(`Adding demo ${subject}…`);
    await seed(services, members);
  }
  await sql`DROP TABLE "unfinishedDemo"`.execute(db);
}

async function wasCutShort(db: Db): Promise<boolean> {
  const { rows } =
    await sql`SELECT FROM pg_tables WHERE tablename = 'unfinishedDemo'`.execute(
      db,
    );
  return rows.length > 0;
}

async function hasMembers(db: Db): Promise<boolean> {
  const members = await db.selectFrom("users").select("id").limit(1).execute();
  return members.length > 0;
}

async function removeDemoMembers(services: Services): Promise<void> {
  const members = await services.db
    .selectFrom("users")
    .select("id")
    .where("email", "in", DEMO_EMAILS)
    .execute();
  for (const { id } of members) {
    await deleteAccount(services, id, { deleteReviews: true });
    await eraseMember(services, id);
  }
}
