import { countryName } from "@copita/common/countries";
import { foldedWords } from "@copita/common/fold";
import { isFillerWord, searchWords } from "@copita/common/search-words";
import type { SpiritFacts } from "@copita/validators/spirit";

/** A term's first character says where it comes from. The words of the name have no mark. */
export const MARK = { wholeName: "=", fact: "#", producer: "@" };

const WHISKY_NATIONALITIES: Record<string, string> = {
  CA: "Canadian",
  IE: "Irish",
  JP: "Japanese",
  US: "American",
};

interface SearchColumns {
  /** The name as it is sorted. */
  searchText: string;
  /** A tsvector. */
  searchTerms: string;
}

/** The columns that search reads. Spread them into every write of a spirit's facts. */
export function searchColumns(facts: SpiritFacts): SearchColumns {
  const nameWords = searchWords(facts.name);
  const terms = [
    ...nameWords,
    // A search drops "the", but not while it is still "th".
    ...foldedWords(facts.name).filter(isFillerWord),
    MARK.wholeName + nameWords.join(""),
    ...descriptionsOf(facts)
      .flatMap(searchWords)
      .map((word) => MARK.fact + word),
    ...searchWords(facts.producer ?? "").map((word) => MARK.producer + word),
  ];
  return { searchText: nameWords.join(" "), searchTerms: terms.join(" ") };
}

/** What people add to a name, or search for in place of one: "Islay", "rye", "Scotch". */
function descriptionsOf({
  type,
  style,
  country,
  region,
}: SpiritFacts): string[] {
  return [
    type !== "other" && type,
    type === "bourbon" && "straight whisky",
    type === "whisky" && country && WHISKY_NATIONALITIES[country],
    type === "whisky" && region?.includes("Scotland") && "Scotch",
    style,
    region,
    country && countryName(country),
  ].filter((description) => typeof description === "string");
}
