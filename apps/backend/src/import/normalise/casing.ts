import { capitalise } from "@copita/common/wording";
import { POSSESSIVES, SMALL_WORDS, SPELLINGS } from "../tables/spellings";
import { keyOf, keySet, toWord, type Word } from "./words";

const byKey = (texts: string[]) =>
  new Map(texts.map((text) => [keyOf(text), text]));
const KNOWN_SPELLINGS = byKey(SPELLINGS);
const KNOWN_POSSESSIVES = byKey(POSSESSIVES);
const SMALL = keySet(SMALL_WORDS);

const ORDINAL = /^\d+(st|nd|rd|th|er|s|'s)$/i;
const INITIALS = /^([b-df-hj-np-tv-xz]{2,4}|(\p{Letter}\.)+\p{Letter}?)$/iu;

/** Gives each word the capitals and accents that a label would. */
export function recase(words: Word[]): Word[] {
  return words.map((word, index) => {
    const [previous, next] = [words[index - 1], words[index + 1]];
    // "Bumbu The Original", but "Year of the Ox".
    const isTitle = word.key === "the" && !SMALL.has(previous?.key ?? "");
    const isSmall = previous && next && SMALL.has(word.key) && !isTitle;
    const possessive =
      next && !SMALL.has(next.key)
        ? KNOWN_POSSESSIVES.get(word.key)
        : undefined;
    if (previous?.key === "de" && ["la", "las", "los"].includes(word.key))
      return toWord(word.key);
    if (word.key === "no" && /^\d/.test(next?.key ?? "")) return toWord("No.");
    const text = isSmall
      ? word.text.toLowerCase()
      : (possessive ?? spell(word));
    return { key: word.key, text };
  });
}

function spell({ text, key }: Word): string {
  const known = KNOWN_SPELLINGS.get(key);
  if (known) return known;
  if (ORDINAL.test(text)) return text.toLowerCase();
  if (text !== text.toUpperCase())
    return /^[dl]'/.test(text) ? text : capitalise(text);
  if (/\d/.test(text) || INITIALS.test(text)) return text;
  return capitalise(text.toLowerCase()).replace(
    /^(Mc|[ODL]')(\p{Letter}{2,})/u,
    (_, prefix: string, rest: string) => prefix + capitalise(rest),
  );
}
