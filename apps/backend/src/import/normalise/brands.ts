import { BRAND_GROUPS } from "../tables/brands";
import { BRAND_ALIASES } from "../tables/brands/aliases";
import type { BrandGroup } from "../tables/brands/brand";
import { list } from "../tables/list";
import { keyOf, keySet, type Word } from "./words";

export interface Brand extends Pick<BrandGroup, "country" | "region" | "kind"> {
  word: Word;
  producer: string | null;
}

const LONGEST_BRAND_WORDS = 6;
/** Lists put these before a brand whether or not its label does. */
const LEAD_INS = keySet(
  list(
    "the, tequila, mezcal, ron, rhum, rum, cognac, armagnac, calvados, grappa, pisco, amaro, vodka, gin",
  ),
);

const BRANDS_BY_SPELLING = new Map(
  BRAND_GROUPS.flatMap(brandsIn).flatMap((brand) => {
    const aliases = list(BRAND_ALIASES[brand.word.text] ?? "").map(keyOf);
    return [brand.word.key, ...aliases].map(
      (spelling) => [withoutFinalS(spelling), brand] as const,
    );
  }),
);

/** Finds the brand that a name begins with, however it is spaced, and makes it one word. */
export function findBrand(words: Word[]): {
  brand: Brand | null;
  words: Word[];
} {
  const [first, ...rest] = words;
  const found = leadingBrand(words);
  if (found || !first || !LEAD_INS.has(first.key))
    return found ?? { brand: null, words };
  return (
    leadingBrand(
      ["the", "ron", "rhum"].includes(first.key) ? rest : [...rest, first],
    ) ?? {
      brand: null,
      words,
    }
  );
}

function leadingBrand(words: Word[]): { brand: Brand; words: Word[] } | null {
  for (
    let length = Math.min(words.length, LONGEST_BRAND_WORDS);
    length > 0;
    length--
  ) {
    const spelling = words
      .slice(0, length)
      .map(({ text }) => keyOf(text.replace(/^(&|and)$/i, "")))
      .join("");
    const brand = BRANDS_BY_SPELLING.get(withoutFinalS(spelling));
    if (brand && words[length - 1]?.key !== "and")
      return { brand, words: [brand.word, ...words.slice(length)] };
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
