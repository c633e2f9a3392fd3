import { ABBREVIATIONS } from "../tables/abbreviations";
import { list } from "../tables/list";
import {
  BRACKETED_NOTES,
  PACKAGING,
  SPECIAL_WRAPPINGS,
} from "../tables/packaging";
import { TERMS } from "../tables/spellings";
import {
  indexOfPhrase,
  phraseBook,
  phraseSet,
  replacePhrases,
} from "./phrases";
import { keyOf, keySet, toWord, toWords, type Word } from "./words";

const EXPANSIONS = phraseBook(
  Object.entries(ABBREVIATIONS).flatMap(([wording, shortForms]) =>
    list(shortForms).map((short): [string, Word[]] => [
      short,
      toWords(wording),
    ]),
  ),
);
const WHOLE_TERMS = phraseBook(TERMS.map((term) => [term, [toWord(term)]]));
const PACKAGING_PHRASES = phraseSet(PACKAGING);
const WRAPPINGS = phraseSet(SPECIAL_WRAPPINGS);
const NOTES = keySet(BRACKETED_NOTES);

const QUOTED = /(?:^| )'(\w.*?)'(?= |$)/g;
const BRACKETS = /\(([^)]*)\)?/g;
const FORMER_NAME = /^\s*(was|formerly|aka)\b/i;
const BOTTLE_SIZE =
  /(?<![\d.])(\d+ ?(ml|cl)|(1|3|\d?[.,]\d+) ?(l|lt|ltr|liter)|1\.75|750|375)\b/gi;
const BOTTLE_SHAPE =
  / (round|square|(?<!to )glass)( gift ?box| btl| pet| mini)?\s*$/i;
const MONTHS_AND_DAYS = /\b\d+ ?MOS? \d+ ?DAYS?\b/gi;
/** "L ARTISAN", "D ORO". */
const LOST_APOSTROPHE = /(?<=^|\w\w )([DL]) (?=[AEIOU]\w)/g;
const PERCENTAGE = /\b\d+([.,]\d+)? ?%( ?(abv|vol|alc)\b)?/gi;
const NUMBER_SIGN = /(#|\bn[or°º]\.?) ?(?=\d)/gi;
const PROOF_SIGN = /(?<= )(\d{2,3}(?:\.\d)?)(?:P\b|°)/g;
const NUMBER_THEN_UNIT =
  /(\d)(y|yo|ys|yr[sd]?|years?|pf|prf|proof|pks?|pack)\b/gi;
const WORD_THEN_NUMBER = /(\p{Letter}{4,})(\d)/gu;
const STOP_THEN_WORD = /\.(\p{Letter}{3,})/gu;
/** "V S O P", "E H Taylor". */
const SPACED_LETTERS = /(?<=^| )(?<!\d )([A-Z]\.? )+[A-Z]\.?(?= |$)/g;
const SEPARATORS = /[,:;"“”*_~|!?–—[\]]|(?<=\w\w)\/|\/(?=\w\w)|\p{Control}/gu;

/** Splits a listed name into words, with its abbreviations written out. */
export function readName(listed: string): Word[] {
  const text = listed
    .replace(/[’‘`´]|''/g, "'")
    .replace(/[™®©\uFFFD]/g, "")
    .replace(/&quot;?/gi, " ")
    .replace(QUOTED, " $1 ")
    .replace(BRACKETS, (_, inside: string) =>
      isNote(inside) ? " " : ` ${inside} `,
    )
    .replace(BOTTLE_SIZE, " ")
    .replace(BOTTLE_SHAPE, "")
    .replace(/ LE( 20\d\d)?\s*$/, " Limited Edition$1")
    .replace(PERCENTAGE, " ")
    .replace(MONTHS_AND_DAYS, " ")
    .replace(LOST_APOSTROPHE, "$1'")
    .replace(NUMBER_SIGN, " No. ")
    .replace(PROOF_SIGN, "$1 proof")
    .replace(NUMBER_THEN_UNIT, "$1 $2")
    .replace(WORD_THEN_NUMBER, "$1 $2")
    .replace(STOP_THEN_WORD, ". $1")
    .replace(/[&+]/g, " $& ")
    .replace(SEPARATORS, " ")
    .replace(SPACED_LETTERS, (letters) =>
      letters.replace(/\.? /g, ".").replace(/\.?$/, "."),
    );
  return replacePhrases(toWords(text), EXPANSIONS);
}

export function withoutPackaging(words: Word[]): Word[] {
  // A first word is a brand's, as in Glass Vodka.
  const [first, ...rest] = words;
  if (!first) return [];
  const wrapping = indexOfPhrase(rest, WRAPPINGS);
  return [
    first,
    ...replacePhrases(
      wrapping < 0 ? rest : rest.slice(0, wrapping),
      PACKAGING_PHRASES,
    ),
  ];
}

export function joinTerms(words: Word[]): Word[] {
  return replacePhrases(words, WHOLE_TERMS);
}

function isNote(bracketed: string): boolean {
  return NOTES.has(keyOf(bracketed)) || FORMER_NAME.test(bracketed);
}
