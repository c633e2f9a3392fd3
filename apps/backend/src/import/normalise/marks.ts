import type { Word } from "./words";

const MARKED = /[^s]'s$|^[dlo]'|[^\p{ASCII}]/iu;

/** Learns the apostrophes and accents that some lists print, to put them back where others do not. */
export function learnMarks(names: Word[][]): (words: Word[]) => Word[] {
  const marked = new Map<string, Word>();
  for (const words of names) {
    for (const word of words) {
      if (word.key.length > 3 && MARKED.test(word.text))
        marked.set(placeOf(word, words), word);
    }
  }
  return (words) =>
    words.map((word) => marked.get(placeOf(word, words)) ?? word);
}

/** One brand's "Rosé" says nothing of another's "Rose". */
function placeOf(word: Word, [first]: Word[]): string {
  return `${first?.key} ${word.key}`;
}
