import { list } from "../tables/list";
import { phraseBook, replacePhrases } from "./phrases";
import { toWord, type Word } from "./words";

const YEARS = toWord("Year");
const YEAR_WORDINGS = phraseBook(
  list(`
    year, years, yr, yrs, yrd, ys, yo, ans, años, år, anni
    year old, years old, yr old, yrs old, ans d'age, years of age
  `).map((wording) => [wording, [YEARS]]),
);
const AGE = /^(\d+) Year Old$/;
const PROOF = /^[\d.]+ Proof$/;
const OLDEST_AGE = 100;

/** Makes one word of "AGED 12 YRS" or "100 PRF". Its key is the number, as lists often give no more. */
export function joinNumbers(listed: Word[]): Word[] {
  if (!listed.some(isNumber)) return listed;

  const words: Word[] = [];
  for (const word of replacePhrases(listed, YEAR_WORDINGS)) {
    const previous = words.at(-1);
    const measure =
      previous && isNumber(previous) && measureOf(Number(previous.key), word);
    if (measure) words.splice(words.at(-2)?.key === "aged" ? -2 : -1);
    words.push(measure || word);
  }
  return words;
}

export function withVintage(words: Word[], vintage?: number | null): Word[] {
  return !vintage || words.some(({ key }) => isYear(key))
    ? words
    : [...words, toWord(String(vintage))];
}

export function isYear(key: string): boolean {
  return /^(19|20)\d\d$/.test(key);
}

export function ageOf(words: Word[]): number | null {
  const age = words.find(({ text }) => AGE.test(text));
  return age ? Number(age.key) : null;
}

/** The word that gives the strength, as in Wild Turkey 101. */
export function proofWordOf(
  words: Word[],
  abvPct: number | null,
): Word | undefined {
  const isStrength = (word: Word): boolean =>
    abvPct !== null &&
    word.text === word.key &&
    Math.abs(Number(word.key) - abvPct * 2) < 1;
  return words
    .slice(1)
    .find((word) => PROOF.test(word.text) || isStrength(word));
}

function measureOf(number: number, unit: Word): Word | null {
  const key = String(number);
  if (unit.key === "proof") return { text: `${key} Proof`, key };
  const isAge =
    (unit === YEARS || unit.key === "y") && number >= 1 && number <= OLDEST_AGE;
  return isAge ? { text: `${key} Year Old`, key } : null;
}

function isNumber({ text }: Word): boolean {
  return /^\d+(\.\d+)?$/.test(text);
}
