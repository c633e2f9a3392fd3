// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_SPELLINGS: Record<string, string> = {
  ø: "o",
  æ: "ae",
  œ: "oe",
  ß: "ss",
  ð: "d",
  đ: "d",
  þ: "th",
  ł: "l",
  ı: "i",
};

/** Text as search compares it: lower-case words with no accents, apostrophes or punctuation. */
export function foldText(text: string): string {
  return text
    .replace(/['’‘`´ʼ™®©]/g, "")
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{Mark}/gu, "")
    .replace(/[øæœßðđþłı]/g, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(/[^\p{Letter}\p{Number}]+/gu, " ")
    .trim();
}

export function foldedWords(text: string): string[] {
  const folded = foldText(text);
  return folded === "" ? [] : folded.split(" ");
}
