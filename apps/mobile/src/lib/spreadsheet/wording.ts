import { formatVolume, type VolumeUnit } from "@copita/common/volume";
import type { ColumnRole, Entry } from "@copita/validators/cellar-import";
import { formatPaid } from "@/lib/cellar/wording";
import { formatDay } from "@/lib/days";

export const ROLE_LABELS: Record<ColumnRole, string> = {
  name: "Name",
  brand: "Distillery or brand",
  expression: "Expression",
  age: "Age",
  barcode: "Barcode",
  quantity: "Quantity",
  size: "Size",
  level: "Level",
  status: "Status",
  price: "Price",
  purchaseDate: "Purchase date",
  shelf: "Shelf",
  note: "Note",
  type: "Type",
  abv: "ABV",
  pour: "Usual pour",
  catalogId: "Copita id",
  ignored: "Not imported",
};

/** "3 × 700 ml · sealed", and under it "Paid 54.90 · 3 Apr 2025", so that the member sees how a row was read. */
export function describeEntry(entry: Entry, unit: VolumeUnit): string {
  const { quantity, bottleMl, price, purchaseDate } = entry;
  const count = quantity > 1 ? `${quantity} × ` : "";
  const contents = `${count}${formatVolume(bottleMl, unit)} · ${describeCondition(entry, unit)}`;
  const purchase = [
    price !== null && `Paid ${formatPaid(price)}`,
    purchaseDate && formatDay(purchaseDate),
  ].filter(Boolean);
  return purchase.length > 0
    ? `${contents}\n${purchase.join(" · ")}`
    : contents;
}

function describeCondition(
  { list, state, quantity, remainingMl }: Entry,
  unit: VolumeUnit,
): string {
  if (list === "wishlist") return list;
  if (state !== "open") return state;

  const left = `${formatVolume(remainingMl, unit)} left`;
  return quantity > 1 ? `${left} in one` : left;
}
