import { foldText } from "@copita/common/fold";
import type { CellarItem } from "@copita/validators/cellar";
import { weakMapMemoize } from "@reduxjs/toolkit";

export type BottleSegment = "collection" | "open" | "wishlist";

// Comparing folded text is many times faster than Intl.Collator, which Hermes hands to the platform.
// Padding the numbers puts an 8 Year Old before a 16.
const sortableText = weakMapMemoize((text: string) =>
  foldText(text).replace(/\d+/g, (digits) => digits.padStart(6, "0")),
);
const AFTER_ALL_TEXT = "\uffff";

export const ORDERS = {
  newest: {
    label: "Recently added",
    keyOf: ({ addedAt }) => -Date.parse(addedAt),
  },
  name: { label: "Name", keyOf: ({ spirit }) => sortableText(spirit.name) },
  type: { label: "Type", keyOf: ({ spirit }) => spirit.type },
  level: {
    label: "Running low",
    keyOf: ({ remainingMl, bottleMl }) => remainingMl / bottleMl,
  },
  price: { label: "Highest price", keyOf: ({ price }) => -(price ?? -1) },
  shelf: {
    label: "Shelf",
    keyOf: ({ shelf }) => (shelf ? sortableText(shelf) : AFTER_ALL_TEXT),
  },
} satisfies Record<string, Order>;

interface Order {
  label: string;
  keyOf(item: CellarItem): string | number;
}

export interface Arrangement {
  order: Order;
  showsFinished: boolean;
}

/** The bottles of one segment, in order. Ties go by name and then id, so that a pour never shuffles them. */
export function arrange(
  items: CellarItem[],
  segment: BottleSegment,
  { order, showsFinished }: Arrangement,
): CellarItem[] {
  return items
    .filter((item) =>
      segment === "open" ? item.state === "open" : item.list === segment,
    )
    .filter(({ state }) => showsFinished || state !== "finished")
    .map((item) => ({
      item,
      key: order.keyOf(item),
      name: sortableText(item.spirit.name),
    }))
    .sort(
      (a, b) =>
        compare(a.key, b.key) ||
        compare(a.name, b.name) ||
        compare(a.item.id, b.item.id),
    )
    .map(({ item }) => item);
}

function compare(a: string | number, b: string | number): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
