import { foldedWords } from "@copita/common/fold";
import { list } from "../tables/list";
import { NORWEGIAN_GLOSSARY } from "../tables/norwegian-glossary";
import { phraseBook, replacePhrases } from "./phrases";
import { toWord, type Word } from "./words";

const MOST_DESCRIPTORS = 6;
/** As in "vaniljepreg", a touch of vanilla. */
const NOTE_SUFFIX =
  /(?<=...)(preget|preg|toner|tone|aromaer|aroma|karakter|smak)$/;
/** "Uten røyk" is "without smoke". */
const DENIAL = /\b(uten|ikke|ingen)\b[^.,]*/gi;

const DESCRIPTORS = Object.entries(NORWEGIAN_GLOSSARY).map(
  ([english, norwegian]) => ({
    word: toWord(english),
    norwegian: list(norwegian),
  }),
);
const ENGLISH_WORDS = new Set(DESCRIPTORS.map(({ word }) => word));
const GLOSSARY = phraseBook(
  DESCRIPTORS.flatMap(({ word, norwegian }) =>
    norwegian.map((phrase): [string, Word[]] => [phrase, [word]]),
  ),
);

/** "Nose: vanilla, citrus. Palate: oak." from Norwegian prose. */
export function translateNotes(nose = "", palate = ""): string | null {
  const sentences = Object.entries({
    Nose: descriptorsIn(nose),
    Palate: descriptorsIn(palate),
  })
    .filter(([, descriptors]) => descriptors.length > 0)
    .map(([sense, descriptors]) => `${sense}: ${descriptors.join(", ")}.`);
  return sentences.join(" ") || null;
}

function descriptorsIn(prose: string): string[] {
  const words = foldedWords(prose.replace(DENIAL, "")).map((word) =>
    toWord(word.replace(NOTE_SUFFIX, "")),
  );
  const found = replacePhrases(words, GLOSSARY).filter((word) =>
    ENGLISH_WORDS.has(word),
  );
  return [...new Set(found)].slice(0, MOST_DESCRIPTORS).map(({ text }) => text);
}
