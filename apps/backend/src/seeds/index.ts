import type { Db } from "@/schema/tables";
import { seedBadges } from "./badges";
import { seedCocktails } from "./cocktails";
import { seedDrinkingAges } from "./drinking-ages";

/** What every installation holds, whatever its catalog. Safe to run at each start. */
export async function seedReferenceData(db: Db): Promise<void> {
  await seedDrinkingAges(db);
  await seedBadges(db);
  await seedCocktails(db);
}
