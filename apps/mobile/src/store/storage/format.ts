import type { RootState } from "@/store/root-reducer";

export const STORED_SLICES: (keyof RootState)[] = [
  "settings",
  "account",
  "queue",
  "cellar",
  "reviews",
  "viewedSpirits",
  "cocktails",
  "nearby",
];

/** Slices by name, in the shape that some release gave them. */
export type StoredState = Record<string, unknown>;

export function needsSaving(state: StoredState, before: StoredState): boolean {
  return STORED_SLICES.some((name) => state[name] !== before[name]);
}

/** The first turns version 1 into version 2. Add one whenever a stored slice or a queued change takes a new shape. */
const MIGRATIONS: ((state: StoredState) => StoredState)[] = [];

export const FORMAT_VERSION = MIGRATIONS.length + 1;

export function migrate(state: StoredState, version: number): StoredState {
  if (version > FORMAT_VERSION)
    throw new Error(`A later release stored this, in format ${version}`);
  return MIGRATIONS.slice(version - 1).reduce(
    (earlier, migration) => migration(earlier),
    state,
  );
}
