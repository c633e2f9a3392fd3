import { distance } from "fastest-levenshtein";
import { EDGE, type Vocabulary } from "./vocabulary";
import { hasDigit, type Word } from "./words";

/** A word in more names than this is taken to be spelt as meant. */
const RARE_USES = 3;
const SHORTEST_TYPO = 6;

/** Mends rare words that are typos or contractions of one that other names use in the same place. */
export function repairWords(words: Word[], vocabulary: Vocabulary): Word[] {
  return words.map((word, index) => {
    const uses = vocabulary.uses(word.key);
    if (uses > RARE_USES || word.key.length < 3 || hasDigit(word.key))
      return word;

    const [previous, next] = [words[index - 1], words[index + 1]];
    const meant = likeliest(
      [
        ...(previous ? vocabulary.after(previous.key) : []),
        ...(next ? vocabulary.before(next.key) : []),
      ],
      (key) =>
        key[0] === word.key[0] &&
        vocabulary.uses(key) > uses * 2 &&
        (isTypo(word.key, key) || isContraction(word.key, key)),
    );
    return meant ? vocabulary.wordFor(meant) : word;
  });
}

/** Finishes the last word of a name that was cut to fit its column. */
export function completeCutName(words: Word[], vocabulary: Vocabulary): Word[] {
  const last = words.at(-1);
  if (!last || hasDigit(last.key)) return words;
  const followers = vocabulary.after(words.at(-2)?.key ?? EDGE);
  const whole = likeliest([...followers], (key) => key.startsWith(last.key));
  return whole ? words.with(-1, vocabulary.wordFor(whole)) : words;
}

function likeliest(
  counts: [key: string, count: number][],
  fits: (key: string) => boolean,
): string | undefined {
  return counts
    .filter(([key]) => fits(key))
    .sort(([, a], [, b]) => b - a)[0]?.[0];
}

function isTypo(key: string, meant: string): boolean {
  return key.length >= SHORTEST_TYPO && distance(key, meant) === 1;
}

/** DANCNG for DANCING. */
function isContraction(key: string, meant: string): boolean {
  return (
    key.length < meant.length &&
    consonantsOf(key) === consonantsOf(meant) &&
    new RegExp([...key].join(".*")).test(meant)
  );
}

function consonantsOf(key: string): string {
  return key.replace(/[aeiou]/g, "").replace(/(.)\1/g, "$1");
}
