import { foldText } from "@copita/common/fold";

/** One unit of a name. A brand, an age or a term such as "Single Malt" is a single word. */
export interface Word {
  text: string;
  /** What is compared: no case, accents, spaces or punctuation. */
  key: string;
}

export function toWord(text: string): Word {
  return { text, key: keyOf(text) };
}

export function toWords(text: string): Word[] {
  return text
    .split(/[\s-]+/)
    .map(toWord)
    .filter(({ key }) => key !== "");
}

export function keyOf(text: string): string {
  if (/^[a-z\d]*$/i.test(text)) return text.toLowerCase();
  if (text === "&" || text === "+") return "and";
  // The point in Octomore 7.1 matters.
  if (/^\d+\.\d+$/.test(text)) return text;
  return foldText(text).replaceAll(" ", "");
}

export function keySet(texts: string[]): Set<string> {
  return new Set(texts.map(keyOf));
}

export function textOf(words: Word[]): string {
  return words.map(({ text }) => text).join(" ");
}

export function hasDigit(key: string): boolean {
  return /\d/.test(key);
}
