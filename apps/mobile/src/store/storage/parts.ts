import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";

const PART_PREFIX = "copita.part.";
// Android cannot read back a value over 2 MB, and a character takes up to three bytes.
const PART_LENGTH = 500_000;

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  "getAllKeys" | "getItem" | "multiSet" | "multiRemove"
>;

/** Stores a value of any size under new keys, and returns them in order. */
export async function writeParts(
  store: KeyValueStore,
  value: unknown,
): Promise<string[]> {
  const entries = cut(JSON.stringify(value)).map((part): [string, string] => [
    PART_PREFIX + randomUUID(),
    part,
  ]);
  await store.multiSet(entries);
  return entries.map(([key]) => key);
}

export async function readParts(
  store: KeyValueStore,
  keys: string[],
): Promise<unknown> {
  const parts = await Promise.all(keys.map((key) => store.getItem(key)));
  if (parts.includes(null)) throw new Error("A stored part is missing");
  return JSON.parse(parts.join(""));
}

export async function removePartsExcept(
  store: KeyValueStore,
  keys: string[],
): Promise<void> {
  const unused = (await store.getAllKeys()).filter(
    (key) => key.startsWith(PART_PREFIX) && !keys.includes(key),
  );
  if (unused.length > 0) await store.multiRemove(unused);
}

function cut(text: string): string[] {
  if (text.length <= PART_LENGTH) return [text];

  // Half an emoji does not survive being stored.
  const endsInPair = (text.codePointAt(PART_LENGTH - 1) ?? 0) > 0xffff;
  const end = endsInPair ? PART_LENGTH - 1 : PART_LENGTH;
  return [text.slice(0, end), ...cut(text.slice(end))];
}
