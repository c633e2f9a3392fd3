import type { Page } from "@copita/validators/page";
import type { z } from "zod";
import { Refusal } from "@/errors";

/** Cuts rows that were read with `limit + 1` into a page. `keyOf` gives the values that order them. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  keyOf: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  if (!last || rows.length <= limit) return { items, nextCursor: null };
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(keyOf(last))).toString("base64url"),
  };
}

export function readCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | null {
  if (!cursor) return null;
  try {
    return keySchema.parse(
      JSON.parse(Buffer.from(cursor, "base64url").toString()),
    );
  } catch {
    throw new Refusal(
      400,
      "invalid_cursor",
      "That page is not valid. Load the list again.",
    );
  }
}
