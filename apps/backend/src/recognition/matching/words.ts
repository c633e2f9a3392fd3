import { foldText } from "@copita/common/fold";
import { FILLER_WORDS, SMALL_PRINT_WORDS, SYNONYMS } from "./word-lists";

const STRENGTH = /(?<!\d)(\d{2}(?:[.,]\d{1,2})?) ?%/;
const MEASURES =
  /\d{1,4}(?:[.,]\d{1,3})? ?(?:%|ml|cl\b|l\b|lit(?:re|er)|fl\.? ?oz)/gi;

/** Folded words, with numbers set apart ("12yo") and initials joined ("V.S.O.P."). */
export function spellingsOf(text: string): string[] {
  return (
    foldText(text)
      .replace(/(?<=\b[a-z]) (?=[a-z]\b)/g, "")
      .match(/\d+|[^\d ]+/g) ?? []
  );
}

/** The form in which words are compared. A last "s" goes, so that Daniel's is Daniel. */
export function wordFor(spelling: string): string {
  return SYNONYMS.get(spelling) ?? spelling.replace(/(?<=...[^s])s$/, "");
}

export function wordsOf(text: string): string[] {
  return spellingsOf(text).map(wordFor);
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

export function isOnAnyLabel(word: string): boolean {
  return FILLER_WORDS.has(word) || SMALL_PRINT_WORDS.has(word);
}

/** Drops sizes and strengths, so that "70 cl" is not taken for a name's 70. */
export function withoutMeasures(text: string): string {
  return text.replace(MEASURES, " ");
}

/** A strength is matched as one more word, such as "45.2%". */
export function strengthWord(abvPct: number): string {
  return `${abvPct.toFixed(1)}%`;
}

export function strengthWordIn(text: string): string | undefined {
  const printed = STRENGTH.exec(text)?.[1];
  return printed && strengthWord(Number(printed.replace(",", ".")));
}
