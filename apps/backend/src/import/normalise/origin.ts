import { COUNTRY_CODES } from "@copita/common/countries";
import { list } from "../tables/list";
import {
  COUNTRY_SPELLINGS,
  type Origin,
  REGIONS,
  WHISKY_ORIGINS,
} from "../tables/places";
import { keyOf, keySet, type Word } from "./words";

const LIST_LANGUAGES = ["en", "sv", "nb"];

const COUNTRIES_BY_NAME = new Map([
  ...LIST_LANGUAGES.flatMap((language) => {
    const names = new Intl.DisplayNames(language, { type: "region" });
    return COUNTRY_CODES.map(
      (code) => [keyOf(names.of(code) ?? code), code] as const,
    );
  }),
  ...Object.entries(COUNTRY_SPELLINGS).flatMap(([code, names]) =>
    list(names).map((name) => [keyOf(name), code] as const),
  ),
]);
const REGIONS_BY_NAME = new Map(
  REGIONS.flatMap(([region, country, names]) =>
    list(names).map((name) => [keyOf(name), { country, region }] as const),
  ),
);
const WHISKY_WORDS = WHISKY_ORIGINS.map(([words, origin]) => ({
  keys: keySet(list(words)),
  origin,
}));

export function readOrigin(countryName = "", regionName = ""): Origin | null {
  // Sweden lists Taiwan and Martinique as regions.
  const country =
    COUNTRIES_BY_NAME.get(keyOf(regionName)) ??
    COUNTRIES_BY_NAME.get(keyOf(countryName));
  if (!country) return null;
  const regional =
    REGIONS_BY_NAME.get(keyOf(regionName)) ??
    REGIONS_BY_NAME.get(keyOf(countryName));
  return regional?.country === country ? regional : { country };
}

export function whiskyOriginIn(words: Word[]): Origin | null {
  return (
    WHISKY_WORDS.find(({ keys }) => words.some(({ key }) => keys.has(key)))
      ?.origin ?? null
  );
}
