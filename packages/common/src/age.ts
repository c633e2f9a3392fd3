import type { AgeProof, DrinkingAges } from "@copita/validators/auth";
import { differenceInYears } from "date-fns/differenceInYears";
import { parseISO } from "date-fns/parseISO";

export function drinkingAgeIn(country: string, ages: DrinkingAges): number {
  return ages.byCountry[country] ?? ages.defaultAge;
}

/** Whole years between two calendar days. A 29 February birthday falls on 1 March in common years. */
export function ageOn(today: string, birthDate: string): number {
  return differenceInYears(noonOf(today), noonOf(birthDate));
}

export function isOfDrinkingAge(
  { birthDate, country }: AgeProof,
  ages: DrinkingAges,
  today: string,
): boolean {
  return ageOn(today, birthDate) >= drinkingAgeIn(country, ages);
}

// Some zones skip midnight when the clocks change; none skips noon.
function noonOf(day: string): Date {
  return parseISO(`${day}T12:00`);
}
