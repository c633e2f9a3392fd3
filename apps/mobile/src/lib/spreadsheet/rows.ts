import { sureCandidate } from "@copita/common/candidates";
import {
  type Bottle,
  newBottles,
  privateSpiritKey,
} from "@copita/common/spreadsheet/new-bottles";
import type {
  ChosenEntry,
  FaultyRow,
  SoundRow,
} from "@copita/validators/cellar-import";
import type { SpiritSummary } from "@copita/validators/spirit";

export type PreviewRow = SoundRow | FaultyRow;
export type RowGroup = "matched" | "choose" | "unknown" | "error";

/** What a row is to become. */
export type RowChoice = SpiritSummary | "asTyped" | "leftOut";
export type RowChoices = Partial<Record<string, RowChoice>>;

export function isSound(row: PreviewRow): row is SoundRow {
  return !("error" in row);
}

export function groupOf(row: PreviewRow): RowGroup {
  if (!isSound(row)) return "error";
  if (row.candidates.length === 0) return "unknown";
  return sureCandidate(row.candidates) ? "matched" : "choose";
}

/** A choice outlasts reading the file another way, unless that changes the row's name. */
export function rowKey({ rowNumber, name }: PreviewRow): string {
  return `${rowNumber} ${name}`;
}

/** Undefined until the member has chosen, where we are not sure. */
export function choiceFor(
  row: SoundRow,
  choices: RowChoices,
): RowChoice | undefined {
  const unasked =
    row.candidates.length === 0
      ? "asTyped"
      : sureCandidate(row.candidates)?.spirit;
  return choices[rowKey(row)] ?? unasked;
}

export function undecidedRows(
  rows: PreviewRow[],
  choices: RowChoices,
): SoundRow[] {
  return rows.filter(isSound).filter((row) => !choiceFor(row, choices));
}

export function firstSuggestions(rows: SoundRow[]): RowChoices {
  return Object.fromEntries(
    rows.map((row) => [rowKey(row), row.candidates[0]?.spirit]),
  );
}

export function chosenEntries(
  rows: PreviewRow[],
  choices: RowChoices,
): ChosenEntry[] {
  return rows.filter(isSound).flatMap((row) => {
    const choice = choiceFor(row, choices);
    if (!choice || choice === "leftOut") return [];

    const { rowNumber, candidates, ...entry } = row;
    return { ...entry, spiritId: choice === "asTyped" ? null : choice.id };
  });
}

interface NewAndOwned {
  newCount: number;
  /** Bottles that the collection has already. */
  ownedCount: number;
}

export function countBottles(
  entries: ChosenEntry[],
  cellar: Bottle[],
): NewAndOwned {
  const rows = entries.map((entry) => ({
    ...entry,
    spiritId: entry.spiritId ?? privateSpiritKey(entry.name),
  }));
  const all = newBottles(rows, cellar, { addsOwnedAgain: true });
  const unowned = newBottles(rows, cellar, { addsOwnedAgain: false });
  return { newCount: unowned.length, ownedCount: all.length - unowned.length };
}
