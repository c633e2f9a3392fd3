import { z } from "zod";
import {
  FORMAT_VERSION,
  migrate,
  needsSaving,
  STORED_SLICES,
  type StoredState,
} from "./format";
import {
  type KeyValueStore,
  readParts,
  removePartsExcept,
  writeParts,
} from "./parts";

const INDEX_KEY = "copita.index";

const indexSchema = z.object({
  version: z.int().min(1),
  /** The keys that hold each slice. */
  parts: z.record(z.string(), z.array(z.string())),
});
type Index = z.infer<typeof indexSchema>;

const NOTHING_STORED: Index = { version: FORMAT_VERSION, parts: {} };

export interface PhoneStorage {
  /** All that is stored, or a rejection. Nothing is saved until a read has succeeded. */
  read(): Promise<StoredState>;
  /** Saves take turns, and each stores the state as it is when its turn comes. */
  save(getState: () => StoredState): Promise<void>;
  erase(): Promise<void>;
}

/**
 * A save puts the changed slices under new keys, and only then points the index at them.
 * So wherever the app is killed, the next start finds every slice as of one moment.
 */
export function createPhoneStorage(store: KeyValueStore): PhoneStorage {
  let stored: { state: StoredState; parts: Index["parts"] } | undefined;
  let lastTurn = Promise.resolve();

  async function read(): Promise<StoredState> {
    const text = await store.getItem(INDEX_KEY);
    const { version, parts } =
      text === null ? NOTHING_STORED : indexSchema.parse(JSON.parse(text));

    const state: StoredState = {};
    for (const [name, keys] of Object.entries(parts))
      state[name] = await readParts(store, keys);

    const migrated = migrate(state, version);
    stored = { state, parts };
    return migrated;
  }

  async function write(state: StoredState): Promise<void> {
    if (!stored || !needsSaving(state, stored.state)) return;

    const parts: Index["parts"] = {};
    for (const name of STORED_SLICES) {
      const isUnchanged = state[name] === stored.state[name];
      const keys = isUnchanged ? stored.parts[name] : undefined;
      parts[name] = keys ?? (await writeParts(store, state[name]));
    }

    const index: Index = { version: FORMAT_VERSION, parts };
    await store.multiSet([[INDEX_KEY, JSON.stringify(index)]]);
    stored = { state, parts };
    await removePartsExcept(store, Object.values(parts).flat());
  }

  return {
    read,
    save(getState) {
      const turn = lastTurn.then(() => write(getState()));
      lastTurn = turn.catch(() => {});
      return turn;
    },
    erase: () => store.multiRemove([INDEX_KEY]),
  };
}
