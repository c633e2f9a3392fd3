import { drinkingAgeIn, isOfDrinkingAge } from "@copita/common/age";
import { COUNTRY_CODES } from "@copita/common/countries";
import type { AgeProof, DrinkingAges } from "@copita/validators/auth";
import { Refusal } from "@/errors";
import type { Db } from "@/schema/tables";
import type { Services } from "@/services";

export async function readDrinkingAges(db: Db): Promise<DrinkingAges> {
  const rows = await db.selectFrom("drinkingAges").selectAll().execute();
  const fallback = rows.find(({ country }) => country === null);
  if (!fallback) throw new Error("The drinking ages have no default row");

  const byCountry = rows
    .filter((row) => row !== fallback)
    .map(({ country, age }) => [country, age]);
  return { defaultAge: fallback.age, byCountry: Object.fromEntries(byCountry) };
}

export async function refuseUnderage(
  { db, now }: Services,
  proof: AgeProof,
): Promise<void> {
  if (!COUNTRY_CODES.includes(proof.country)) {
    throw new Refusal(400, "invalid_input", "Choose a country from the list.");
  }

  const ages = await readDrinkingAges(db);
  const today = now().toISOString().slice(0, 10);
  if (!isOfDrinkingAge(proof, ages, today)) {
    const age = drinkingAgeIn(proof.country, ages);
    throw new Refusal(
      403,
      "underage",
      `You must be at least ${age} to use Copita in your country.`,
    );
  }
}
