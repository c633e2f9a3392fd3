import { countries } from "countries-list";

const NAMES_BY_CODE = new Map(
  Object.entries(countries).map(([code, { name }]) => [code, name]),
);

export const COUNTRY_CODES: readonly string[] = [...NAMES_BY_CODE.keys()];

export function countryName(code: string): string {
  return NAMES_BY_CODE.get(code) ?? code;
}
