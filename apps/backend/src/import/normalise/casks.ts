import { CASK_WORDS } from "../tables/comparison";
import { keySet, type Word } from "./words";

const CASKS = keySet(CASK_WORDS);
const LEAD_INS = keySet(["in", "ex", "with", "au"]);

/** Leaves out the rum of "Rum Cask" and of "Bourbon Finished in Rum". */
export function withoutCasks(words: Word[]): Word[] {
  const keyAt = (index: number): string => words[index]?.key ?? "";
  return words.filter((_, index) => {
    const leadsToCask =
      CASKS.has(keyAt(index + 1)) && !LEAD_INS.has(keyAt(index + 2));
    return !leadsToCask && !LEAD_INS.has(keyAt(index - 1));
  });
}
