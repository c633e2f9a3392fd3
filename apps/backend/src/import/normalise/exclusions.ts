import type { ListRow } from "../sources/list-row";
import {
  COCKTAIL_SHELVES,
  COCKTAIL_WORDS,
  MIXED_DRINK_WORDS,
  OTHER_DRINK_WORDS,
  PACK_SHELVES,
  PACK_WORDS,
  PRIVATE_BARREL_WORDS,
  RANGE_WORDS,
} from "../tables/exclusions";
import { hasPhrase, phraseSet } from "./phrases";
import type { Word } from "./words";

export type DropReason =
  | "not a spirit"
  | "ready-mixed drink"
  | "gift pack or multipack"
  | "private barrel"
  | "names only a brand or range"
  | "name cannot be read"
  | "left out by name"
  | "too like another spirit to tell";

const PACKS = phraseSet(PACK_WORDS);
const PRIVATE_BARRELS = phraseSet(PRIVATE_BARREL_WORDS);
const RANGES = phraseSet(RANGE_WORDS);
const MIXED_DRINKS = phraseSet(MIXED_DRINK_WORDS);
const COCKTAILS = phraseSet(COCKTAIL_WORDS);
const OTHER_DRINKS = phraseSet(OTHER_DRINK_WORDS);
const SHELVES_OF_COCKTAILS = phraseSet(COCKTAIL_SHELVES);
const SHELVES_OF_PACKS = phraseSet(PACK_SHELVES);

/** "W/2 GLS", "DU/SHAKER", "W 2 CUPS", "/50ML". */
const COMES_WITH =
  /\b(w|du) ?\/| \w{3} w (\d|holiday|glass)|\bwith \d|\/ ?\d+ ?ml/i;
/** "3X20CL", "6-50ML". */
const SEVERAL_BOTTLES = /\b\d+ ?x ?\d+ ?(cl|ml)|\b\d{1,2}[-/]\d+ ?ml/i;

const LONGEST_NAME = 150;
const WEAKEST_SPIRIT_ABV = 11;
const FULL_STRENGTH_ABV = 39;

export function reasonToDrop(
  row: ListRow,
  name: Word[],
  shelf: Word[],
): DropReason | null {
  if (isMixedDrink(row, name, shelf)) return "ready-mixed drink";
  if (isPack(row, name, shelf)) return "gift pack or multipack";
  if (row.isPrivateBarrel || hasPhrase(name, PRIVATE_BARRELS))
    return "private barrel";
  if (isWeak(row) && hasPhrase(name, OTHER_DRINKS)) return "not a spirit";
  if (hasPhrase(name, RANGES) && !row.bottleMl)
    return "names only a brand or range";
  return name.length === 0 || row.name.length > LONGEST_NAME
    ? "name cannot be read"
    : null;
}

function isMixedDrink(row: ListRow, name: Word[], shelf: Word[]): boolean {
  return (
    /^cocktails?$/i.test(row.category) ||
    hasPhrase(shelf, SHELVES_OF_COCKTAILS) ||
    hasPhrase(name, MIXED_DRINKS) ||
    (isWeak(row) && hasPhrase(name, COCKTAILS)) ||
    (row.abvPct !== null && row.abvPct < WEAKEST_SPIRIT_ABV)
  );
}

function isPack(row: ListRow, name: Word[], shelf: Word[]): boolean {
  return (
    row.isPack ||
    COMES_WITH.test(row.name) ||
    SEVERAL_BOTTLES.test(row.name) ||
    hasPhrase(name.slice(1), PACKS) ||
    hasPhrase(shelf, SHELVES_OF_PACKS)
  );
}

function isWeak({ abvPct }: ListRow): boolean {
  return (abvPct ?? 0) < FULL_STRENGTH_ABV;
}
