import { recase } from "../normalise/casing";
import type { Listing } from "../normalise/listing";
import { hasPhrase, phraseSet } from "../normalise/phrases";
import { keySet, textOf, toWords } from "../normalise/words";
import { LEGAL_FORMS, MAKER_WORDS, TRADER_WORDS } from "../tables/companies";
import { commonest } from "../tally";

const LEGAL = keySet(LEGAL_FORMS);
const TRADERS = phraseSet(TRADER_WORDS);
const DISTILLERS = phraseSet([
  "distillery",
  "distilling",
  "distillers",
  "stillhouse",
]);
/** Michigan cuts a vendor's name here. */
const VENDOR_LENGTH = 25;

export function producerOf(listings: Listing[]): string | null {
  return (
    commonest(listings.map(({ brand }) => brand?.producer)) ??
    commonest(
      listings.map(({ producer }) => producer && withoutLegalForm(producer)),
    ) ??
    commonest(listings.map(distilleryInName)) ??
    commonest(listings.map(vendorAsProducer))
  );
}

/** As in "Fox Tail Distillery Pear Brandy". */
function distilleryInName({ words }: Listing): string | null {
  const end = words.findIndex(({ key }) =>
    ["distillery", "distilling", "branneri"].includes(key),
  );
  const isRange = ["edition", "series", "reserve", "exclusive"].includes(
    words[end + 1]?.key ?? "",
  );
  return end > 0 && end <= 3 && !isRange
    ? textOf(words.slice(0, end + 1))
    : null;
}

/** A vendor is believed to be the producer only if it is a distillery, or the bottle bears its name. */
function vendorAsProducer({ vendor, words }: Listing): string | null {
  if (!vendor) return null;
  const nameKeys = toWords(textOf(words)).map(({ key }) => key);
  // Iowa gives a company's legal and trading names.
  const maker = finishCutName(vendor)
    .split(/\/| DBA /)
    .map((name) => recase(toWords(withoutLegalForm(name))))
    .find((name) => {
      const [first, second] = name.map(({ key }) => key);
      const isNamesake =
        first === nameKeys[0] &&
        ((first?.length ?? 0) > 4 || second === nameKeys[1]);
      return (
        !hasPhrase(name, TRADERS) && (isNamesake || hasPhrase(name, DISTILLERS))
      );
    });
  return maker ? textOf(maker) : null;
}

function finishCutName(vendor: string): string {
  if (vendor.length !== VENDOR_LENGTH) return vendor;
  return vendor.replace(
    /\S+$/,
    (stump) =>
      MAKER_WORDS.find((word) =>
        word.startsWith(stump.toLowerCase()),
      )?.toUpperCase() ?? "",
  );
}

function withoutLegalForm(company: string): string {
  const words = company.replaceAll(",", " ").trim().split(/\s+/);
  const end = words.findLastIndex((word) =>
    toWords(word).some(({ key }) => !LEGAL.has(key)),
  );
  return words.slice(0, end + 1).join(" ");
}
