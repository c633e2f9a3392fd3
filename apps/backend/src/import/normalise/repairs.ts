import { isContractionOf, isStartOf, isTypoOf } from "./likeness";
import type { Vocabulary } from "./vocabulary";
import { hasDigit, type Word } from "./words";

/** A word in this many names is everyday wording, such as "Reserve". */
const EVERYDAY_USES = 25;
const RARE_USES = 3;
const LONGEST_INITIALS = 4;
/** Shorter words are often one letter apart, as "Spiked" and "Spiced" are. */
const DISTINCTIVE_LENGTH = 7;
const UNMISTAKABLE_LENGTH = 11;

/** Finishes a name that was cut to fit its column. A short stump that nothing explains is left off. */
export function completeCutName(words: Word[], vocabulary: Vocabulary): Word[] {
  const [brand] = words;
  const [previous, stump] = words.slice(-2);
  if (
    !brand ||
    !previous ||
    !stump ||
    hasDigit(stump.key) ||
    (stump.key === "y" && hasDigit(previous.key))
  )
    return words;

  const continues = (word: Word): boolean =>
    word.key.startsWith(stump.key) &&
    (word.key !== stump.key || vocabulary.isWhole(word));
  const ofBrand = vocabulary.brandWordsLike(stump, brand).filter(continues);
  const known = vocabulary.knownWordsLike(stump).filter(continues);
  const isShort = stump.key.length < 3;
  const ending =
    ofBrand.find((word) => vocabulary.timesTogether(previous, word) > 0) ??
    known.find(
      ({ key }) =>
        key.length > 1 &&
        key === stump.key &&
        (!isShort || vocabulary.uses(stump) >= EVERYDAY_USES),
    ) ??
    known.find(
      (word) =>
        vocabulary.timesTogether(previous, word) > (isShort ? RARE_USES : 0),
    );
  if (ending) return words.with(-1, ending);
  if (isShort) return words.slice(0, -1);
  return words.with(
    -1,
    ofBrand[0] ??
      known.find((word) => vocabulary.uses(word) >= EVERYDAY_USES / 2) ??
      stump,
  );
}

/** Writes out what a name shortened to fit, from the brand's other names or from everyday wording. */
export function lengthenWords(words: Word[], vocabulary: Vocabulary): Word[] {
  const [brand, ...rest] = words;
  if (!brand) return words;
  const isNew = ({ key }: Word): boolean =>
    !words.some((word) => word.key === key);

  const lengthen = (word: Word): Word[] => {
    const { key } = word;
    if (key.length < 2 || hasDigit(key) || vocabulary.isWhole(word))
      return [word];
    const spelledOut = wordsWithInitials(key, vocabulary.namesOf(brand)).find(
      (run) => run.every(isNew),
    );
    if (spelledOut || key.length < 3) return spelledOut ?? [word];

    const ofBrand = vocabulary
      .brandWordsLike(word, brand)
      .find(
        (long) =>
          isNew(long) &&
          (isStartOf(key, long.key) || isContractionOf(key, long.key)),
      );
    const known = vocabulary
      .knownWordsLike(word)
      .find(
        (long) =>
          isUnsayable(key) &&
          isContractionOf(key, long.key) &&
          (key.length > 4 || vocabulary.uses(long) >= EVERYDAY_USES),
      );
    return [ofBrand ?? known ?? word];
  };
  return [brand, ...rest.flatMap(lengthen)];
}

export function correctTypos(words: Word[], vocabulary: Vocabulary): Word[] {
  const [first, second] = words;
  if (!first || !second) return words;
  const likelier = (word: Word, among: Word[]): Word[] =>
    hasDigit(word.key) || vocabulary.uses(word) > RARE_USES
      ? []
      : among.filter(
          (meant) =>
            isTypoOf(word.key, meant.key) &&
            vocabulary.uses(meant) > vocabulary.uses(word),
        );

  // Many brands are one letter apart, so both being followed by "Vodka" is not enough.
  const isClue =
    first.key.length > DISTINCTIVE_LENGTH ||
    vocabulary.uses(second) < EVERYDAY_USES;
  const brand =
    likelier(first, vocabulary.knownWordsLike(first)).find(
      (meant) => isClue && vocabulary.timesTogether(meant, second) > 0,
    ) ?? first;

  const correct = (word: Word): Word =>
    likelier(word, vocabulary.brandWordsLike(word, brand))[0] ??
    likelier(word, vocabulary.knownWordsLike(word)).find(
      (meant) =>
        word.key.length >= DISTINCTIVE_LENGTH &&
        vocabulary.uses(meant) >=
          (word.key.length >= UNMISTAKABLE_LENGTH
            ? 2 * RARE_USES
            : 2 * EVERYDAY_USES),
    ) ??
    word;
  return [brand, ...words.slice(1).map(correct)];
}

/** Whether something like "RMRNRS" or "CHARD." is left after the brand. */
export function hasShortForm(words: Word[], vocabulary: Vocabulary): boolean {
  const looksShortened = ({ key, text }: Word): boolean =>
    /^[^aeiouy\d]{2,}$|[^aeiouyh\d]{5}/.test(key) || /^\w{3,}\.$/.test(text);
  return words
    .slice(1)
    .some((word) => looksShortened(word) && !vocabulary.isWhole(word));
}

/** Woodford Reserve's "MC" is what its other names call "Master's Collection". */
function wordsWithInitials(initials: string, names: Word[][]): Word[][] {
  if (initials.length > LONGEST_INITIALS) return [];
  return names.flatMap((name) => {
    const start = name
      .map(({ key }) => (key.length > 2 ? key.charAt(0) : " "))
      .join("")
      .indexOf(initials, 1);
    return start < 0 ? [] : [name.slice(start, start + initials.length)];
  });
}

function isUnsayable(key: string): boolean {
  return /[^aeiouy]{3}|[^aeiouyrlw][rln]$/.test(key);
}
