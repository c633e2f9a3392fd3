import { BRAND_GROUPS } from "../tables/brands";
import { BRAND_ALIASES } from "../tables/brands/aliases";
import type { BrandGroup } from "../tables/brands/brand";
import { KIND_WORDS } from "../tables/kinds";
import { list } from "../tables/list";
import { keyOf, keySet, type Word } from "./words";

export interface Brand extends Pick<BrandGroup, "country" | "region" | "kind"> {
  word: Word;
  producer: string | null;
}

const LONGEST_BRAND_WORDS = 6;
/** Lists put these before a brand whether or not its label does. */
const ARTICLES = keySet(["the", "ron", "rhum"]);
const KIND_LEAD_INS = keySet(KIND_WORDS.flatMap(([, words]) => list(words)));

const BRANDS_BY_SPELLING = new Map(
  BRAND_GROUPS.flatMap(brandsIn).flatMap((brand) => {
    const aliases = list(BRAND_ALIASES[brand.word.text] ?? "").map(keyOf);
    return [brand.word.key, ...aliases].map(
      (spelling) => [withoutFinalS(spelling), brand] as const,
    );
  }),
);

export interface BrandedName {
  brand: Brand | null;
  words: Word[];
}

/** Finds a name's brand, however it is spaced, and makes it the first word. */
export function findBrand(words: Word[]): BrandedName {
  return (
    leadingBrand(words) ??
    brandAfterLeadIn(words) ??
    trailingBrand(words) ?? { brand: null, words }
  );
}

/** "Calvados Boulard VSOP" and "Limoncello di Sorrento - Villa Massa" begin with their kind. */
function brandAfterLeadIn(words: Word[]): BrandedName | null {
  const [first, ...rest] = words;
  if (!first) return null;
  if (ARTICLES.has(first.key)) return leadingBrand(rest);
  if (!KIND_LEAD_INS.has(first.key)) return null;

  for (let start = 1; start < words.length; start++) {
    const found = leadingBrand(words.slice(start));
    // Further in, a tequila brand such as Siempre is too often just a word.
    if (found && (start === 1 || found.brand?.kind?.type !== "tequila"))
      return {
        ...found,
        words: found.words.toSpliced(1, 0, ...words.slice(0, start)),
      };
  }
  return null;
}

/** "Blackberry - Marie Brizard". A one-word brand here is too often just a word, and a whisky's a cask. */
function trailingBrand(words: Word[]): BrandedName | null {
  for (let start = 1; start < words.length - 1; start++) {
    const found = leadingBrand(words.slice(start));
    const isWhisky = ["whisky", "bourbon"].includes(
      found?.brand?.kind?.type ?? "whisky",
    );
    if (found?.words.length === 1 && !isWhisky)
      return { ...found, words: [...found.words, ...words.slice(0, start)] };
  }
  return null;
}

function leadingBrand(words: Word[]): BrandedName | null {
  for (
    let length = Math.min(words.length, LONGEST_BRAND_WORDS);
    length > 0;
    length--
  ) {
    const spelling = words
      .slice(0, length)
      .map(({ key }) => (key === "and" ? "" : key))
      .join("");
    const brand = BRANDS_BY_SPELLING.get(withoutFinalS(spelling));
    if (brand && words[length - 1]?.key !== "and") {
      // New York writes "MACALLAN THE".
      const hasLateArticle =
        brand.word.text.startsWith("The ") && words[length]?.key === "the";
      return {
        brand,
        words: [brand.word, ...words.slice(length + Number(hasLateArticle))],
      };
    }
  }
  return null;
}

function brandsIn({
  houses = "",
  madeBy = {},
  others = "",
  ...shared
}: BrandGroup): Brand[] {
  const brand = (text: string, producer: string | null): Brand => ({
    ...shared,
    producer,
    word: { text, key: keyOf(text.replace(/^The | and /g, "")) },
  });
  return [
    ...list(houses).map((name) => brand(name, name)),
    ...Object.entries(madeBy).flatMap(([producer, names]) =>
      list(names).map((name) => brand(name, producer)),
    ),
    ...list(others).map((name) => brand(name, null)),
  ];
}

/** Lists add and drop the "'s" of a brand freely. */
function withoutFinalS(spelling: string): string {
  return spelling.replace(/(?<=.{5})s+$/, "");
}
