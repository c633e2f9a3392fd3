import { countryName } from "@copita/common/countries";
import type { SpiritFacts } from "@copita/validators/spirit";

/** "Jalisco, Mexico". A region of two parts, such as "Islay, Scotland", needs no country after it. */
export function describeOrigin({ region, country }: SpiritFacts): string {
  if (region?.includes(",")) return region;
  return [region, country && countryName(country)].filter(Boolean).join(", ");
}
