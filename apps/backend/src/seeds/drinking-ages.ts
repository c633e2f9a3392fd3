import type { Db } from "@/schema/tables";

const DRINKING_AGES = [
  { country: null, age: 18 },
  { country: "US", age: 21 },
  { country: "JP", age: 20 },
  { country: "IS", age: 20 },
  { country: "TH", age: 20 },
  { country: "KR", age: 19 },
  { country: "CA", age: 19 },
];

/** An age that an operator has changed in the table stays. */
export async function seedDrinkingAges(db: Db): Promise<void> {
  await db
    .insertInto("drinkingAges")
    .values(DRINKING_AGES)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
