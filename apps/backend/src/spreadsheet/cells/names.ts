import { foldedWords } from "@copita/common/fold";
import { SPIRIT_TYPES, type SpiritType } from "@copita/validators/spirit";
import { findBrand } from "@/import/normalise/brands";
import { classify, kindOfShelf } from "@/import/normalise/kind";
import { toWords } from "@/import/normalise/words";

/** Joins the parts of a name that is split over columns, leaving out what one repeats of another. */
export function joinName(parts: string[], age: string): string {
  const name = parts.reduce((whole, part) => {
    if (saysAllOf(whole, part)) return whole || part;
    return saysAllOf(part, whole) ? part : `${whole} ${part}`;
  }, "");

  // Anything else in an age column, such as "NAS", is no part of the name.
  const [, years] = /^([1-9]\d?)([.,]0)? ?([a-z][a-z. ]*)?$/i.exec(age) ?? [];
  const isNews = years && !name.match(/\d+/g)?.includes(years);
  return name && isNews ? `${name} ${years} Year Old` : name;
}

function saysAllOf(text: string, other: string): boolean {
  const words = new Set(foldedWords(text)).add("the");
  return foldedWords(other).every((word) => words.has(word));
}

/** The type of a bottle that the catalog lacks, by the rules that sort the catalog's own. */
export function typeOf(name: string, typeCell: string): SpiritType {
  const stated = SPIRIT_TYPES.find((type) => type === typeCell.toLowerCase());
  if (stated) return stated;

  const { brand, words } = findBrand(toWords(name));
  return classify(words, {
    shelved: kindOfShelf(toWords(typeCell)),
    branded: brand?.kind,
    abvPct: null,
  }).kind.type;
}
