import type { SpiritFacts } from "@copita/validators/spirit";
import { familyOf } from "../normalise/families";
import type { Listing } from "../normalise/listing";
import { whiskyOriginIn } from "../normalise/origin";
import type { Kind } from "../tables/kinds";
import { LEGAL_ORIGINS, type Origin } from "../tables/places";

type Clue = Partial<Origin> | null | undefined;

export function originOf(
  listings: Listing[],
  kind: Kind,
  style: string | null,
): Pick<SpiritFacts, "country" | "region"> {
  const whiskies = familyOf(kind) === "whisky" ? listings : [];
  const surestFirst: Clue[] = [
    LEGAL_ORIGINS[style ?? ""] ?? LEGAL_ORIGINS[kind.type],
    // A Scotch bottler's rum is not from Scotland.
    ...listings.map(({ brand }) =>
      brand?.kind?.type === "whisky" && kind.type === "rum" ? null : brand,
    ),
    ...whiskies.map(({ words }) => whiskyOriginIn(words)),
    ...listings.map(({ origin }) => origin),
    // Iowa shelves every malt as Scotch.
    ...whiskies.map(({ source, shelf }) =>
      source === "iowa" ? null : whiskyOriginIn(shelf),
    ),
    ...listings.map(domesticShelf),
  ];
  const country = surestFirst.find((clue) => clue?.country)?.country ?? null;
  const regions = surestFirst.flatMap(
    (clue) => (clue?.country === country && clue.region) || [],
  );
  const [surest = null] = regions;
  return {
    country,
    region: regions.find((region) => region.endsWith(`, ${surest}`)) ?? surest,
  };
}

function domesticShelf({ shelf }: Listing): Clue {
  return shelf.some(({ key }) => key === "american" || key === "iowa")
    ? { country: "US" }
    : null;
}
