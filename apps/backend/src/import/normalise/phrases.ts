import { toWords, type Word } from "./words";

interface Phrase<Meaning> {
  keys: string[];
  meaning: Meaning;
}

/** Phrases by their first word, longest first. */
type PhraseBook<Meaning> = Map<string, Phrase<Meaning>[]>;

export function phraseBook<Meaning>(
  entries: [phrase: string, meaning: Meaning][],
): PhraseBook<Meaning> {
  const book: PhraseBook<Meaning> = new Map();
  for (const [phrase, meaning] of entries) {
    const keys = toWords(phrase).map(({ key }) => key);
    const [first = ""] = keys;
    const phrases = [...(book.get(first) ?? []), { keys, meaning }];
    book.set(
      first,
      phrases.sort((a, b) => b.keys.length - a.keys.length),
    );
  }
  return book;
}

/** A book for finding or removing phrases. */
export function phraseSet(phrases: string[]): PhraseBook<Word[]> {
  return phraseBook(phrases.map((phrase) => [phrase, []]));
}

export function hasPhrase(words: Word[], book: PhraseBook<unknown>): boolean {
  return indexOfPhrase(words, book) >= 0;
}

export function indexOfPhrase(
  words: Word[],
  book: PhraseBook<unknown>,
): number {
  return words.findIndex((_, index) => phraseAt(words, index, book));
}

export function replacePhrases(
  words: Word[],
  book: PhraseBook<Word[]>,
): Word[] {
  const replaced: Word[] = [];
  let next = 0;
  for (const [index, word] of words.entries()) {
    if (index < next) continue;
    const phrase = phraseAt(words, index, book);
    replaced.push(...(phrase?.meaning ?? [word]));
    next = index + (phrase?.keys.length ?? 1);
  }
  return replaced;
}

function phraseAt<Meaning>(
  words: Word[],
  start: number,
  book: PhraseBook<Meaning>,
): Phrase<Meaning> | undefined {
  return book
    .get(words[start]?.key ?? "")
    ?.find(({ keys }) =>
      keys.every((key, offset) => words[start + offset]?.key === key),
    );
}
