import { isNumberWord, searchWords } from "@copita/common/search-words";
import Fuse from "fuse.js";

// About one wrong letter in four.
const TYPO_THRESHOLD = 0.3;

interface Entry<Item> {
  item: Item;
  words: string[];
  unspaced: string;
}

/**
 * A search over what is on the phone, which reads text as the server's search does. Matches keep
 * their order, and typos are tried only when nothing matches as typed. Keep it in a `useMemo`.
 */
export function createFuzzySearch<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): (text: string) => Item[] {
  let entries: Entry<Item>[] | undefined;

  return (text) => {
    if (text.trim() === "") return [...items];
    const typed = searchWords(text);
    if (typed.length === 0) return [];

    entries ??= items.map((item) => {
      const words = searchWords(textOf(item));
      return { item, words, unspaced: words.join("") };
    });
    const asTyped = entries.filter(
      (entry) =>
        hasAll(entry, typed) || entry.unspaced.startsWith(typed.join("")),
    );
    const found = asTyped.length > 0 ? asTyped : findWithTypos(entries, typed);
    return found.map(({ item }) => item);
  };
}

function findWithTypos<Item>(
  entries: Entry<Item>[],
  typed: string[],
): Entry<Item>[] {
  const numbers = typed.filter(isNumberWord);
  const fuse = new Fuse(
    entries.filter((entry) => hasAll(entry, numbers)),
    { keys: ["unspaced"], threshold: TYPO_THRESHOLD, ignoreLocation: true },
  );
  return fuse
    .search({ $and: typed.map((word) => ({ unspaced: word })) })
    .map(({ item }) => item);
}

function hasAll({ words }: Entry<unknown>, starts: string[]): boolean {
  return starts.every((start) => words.some((word) => word.startsWith(start)));
}
