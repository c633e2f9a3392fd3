import { foldText } from "@copita/common/fold";
import type { Entry } from "@copita/validators/cellar-import";
import { CellProblem } from "./cell-problem";
import { readNumber } from "./numbers";
import { readVolume, type Unit, unitIn } from "./volumes";

/** What a cell says of a bottle: a state in words, or the ml that are left. */
export type Level = Entry["state"] | "wishlist" | number;

const STATE_WORDS: [Level, RegExp][] = [
  [
    "sealed",
    /^(sealed|unopened|not open(ed)?|closed|new|full|own(ed)?|have|in stock|(in )?collection|backup)$/,
  ],
  ["open", /^(open(ed)?|unsealed|in use|drinking)$/],
  ["finished", /^(finished|empty|emptied|gone|drunk|consumed|killed|dead)$/],
  ["wishlist", /^(wish ?list|wish|want(ed)?|to buy)$/],
];
const NAMED_SHARES = new Map([
  ["quarter", 1 / 4],
  ["third", 1 / 3],
  ["half", 1 / 2],
  ["two thirds", 2 / 3],
  ["three quarters", 3 / 4],
]);

// A date under "Opened" is as good as a tick.
const YES = /^(y|yes|true|x|1|✓|✔|\d+[./-]\w+[./-]\d+)$/i;
const NO = /^(n|no|false|0)$/i;

/** A column of bare levels is in per cent, unless some are too high for that. */
export function unitOfLevels(levels: string[]): Unit | undefined {
  return levels.some((level) => readNumber(level) > 100) ? "ml" : undefined;
}

/** "75%", "3/4", "0.75", "half", "350 ml" or "sealed". */
export function readLevel(
  text: string,
  bottleMl: number,
  columnUnit?: Unit,
): Level {
  const level = stateNamed(text) ?? mlLeft(text, bottleMl, columnUnit);
  if (Number.isNaN(level))
    throw new CellProblem("Write a level such as 75%, 3/4, 500 ml or sealed.");
  if (typeof level === "number" && level > bottleMl)
    throw new CellProblem(`That is more than a ${bottleMl} ml bottle holds.`);
  return level;
}

/** A state in words, or a yes or no under a heading such as "Opened?". */
export function readStatus(text: string, heading: string): Level {
  const asked = stateNamed(heading);
  if (asked && YES.test(text)) return asked;
  if (asked && NO.test(text)) return asked === "sealed" ? "open" : "sealed";

  const state = stateNamed(text);
  if (!state)
    throw new CellProblem("Write sealed, open, finished or wishlist.");
  return state;
}

/** What a row's level and status come to. The state follows the level, as it does in the cellar. */
export function conditionOf(
  levels: Level[],
  bottleMl: number,
): Pick<Entry, "list" | "state" | "remainingMl"> {
  if (levels.includes("wishlist"))
    return { list: "wishlist", state: "sealed", remainingMl: bottleMl };

  const remainingMl =
    levels.find((level) => typeof level === "number") ?? bottleMl;
  if (remainingMl === 0 || levels.includes("finished"))
    return { list: "collection", state: "finished", remainingMl: 0 };

  const isOpen = remainingMl < bottleMl || levels.includes("open");
  return { list: "collection", state: isOpen ? "open" : "sealed", remainingMl };
}

function stateNamed(text: string): Level | undefined {
  const folded = foldText(text);
  return STATE_WORDS.find(([, words]) => words.test(folded))?.[0];
}

function mlLeft(text: string, bottleMl: number, columnUnit?: Unit): number {
  const amount = text.replace(/^(~|about )| (full|left|remaining)$/gi, "");
  const isBare = !Number.isNaN(readNumber(amount));
  const unit = isBare ? columnUnit : unitIn(amount);
  return unit
    ? readVolume(amount, unit)
    : Math.round(bottleMl * shareOf(amount));
}

function shareOf(text: string): number {
  const [, above, below] = /^(\d+) ?[/⁄] ?(\d+)$/.exec(text) ?? [];
  if (above) return Number(above) / Number(below);
  if (text.endsWith("%")) return readNumber(text.slice(0, -1)) / 100;

  const number = NAMED_SHARES.get(foldText(text)) ?? readNumber(text);
  if (number <= 1) return number;
  // A bare 2 under "Left" is more likely a count of bottles than the last drops.
  return number < 5 ? NaN : number / 100;
}
