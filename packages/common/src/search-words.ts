import { foldText } from "./fold";

// Folding can make text many times longer, and an index entry has a size limit.
const MAX_CHARACTERS = 200;

const LETTERS_OR_DIGITS = /\d+|[^\d ]+/g;
// "16 years old" and "16 yo", and what they look like while half typed.
const STATED_AGE =
  /(?:\baged )?(\d+) (?:y|yo|yrs?|ye|yea|years?|anos|ans)(?: (?:o|ol|old))?\b/g;
const BOTTLE_SIZE = / \d+ [cm]l\b/g;
const SPACE_BETWEEN_INITIALS = /(?<=\b[a-z]) (?=[a-z]\b)/g;

/** A name or a search in one spelling: "The Glen Test 16yo Whiskey" is glen, test, 16, whisky. */
export function searchWords(text: string): string[] {
  const folded = [...foldText(text)].slice(0, MAX_CHARACTERS).join("");
  const runs = folded.match(LETTERS_OR_DIGITS);
  if (!runs) return [];

  const words = runs
    .join(" ")
    .replace(STATED_AGE, "$1")
    .replace(BOTTLE_SIZE, "")
    .replace(SPACE_BETWEEN_INITIALS, "")
    .replace(/whiskey?/g, "whisky")
    .split(" ");
  const telling = words.filter((word) => !isFillerWord(word));
  return telling.length > 0 ? telling : words;
}

export function isFillerWord(word: string): boolean {
  return word === "the" || word === "and";
}

/** Numbers are never corrected: a 12 is not a mistyped 18. */
export function isNumberWord(word: string): boolean {
  return /^\d+$/.test(word);
}
