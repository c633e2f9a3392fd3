/** Splits at commas and line ends, so that a long table of words can be laid out by subject. */
export function list(text: string): string[] {
  return text
    .split(/[,\n]/)
    .map((entry) => entry.trim())
    .filter((entry) => entry !== "");
}
