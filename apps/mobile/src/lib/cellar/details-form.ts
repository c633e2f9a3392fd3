import { fromMl, type VolumeUnit } from "@copita/common/volume";
import {
  type CellarChanges,
  type CellarItem,
  cellarItemSchema,
} from "@copita/validators/cellar";
import { z } from "zod";
import { parseGrouped, parseVolume } from "@/lib/typed-amounts";

const detailsSchema = cellarItemSchema.pick({
  bottleMl: true,
  pourMl: true,
  price: true,
  purchaseDate: true,
  shelf: true,
  note: true,
});
type Details = z.infer<typeof detailsSchema>;
type TypedDetails = Record<keyof Details, string>;

/** A bottle's size is in ml whatever the unit, as it is on the label. */
export function toTyped(item: CellarItem, unit: VolumeUnit): TypedDetails {
  return {
    bottleMl: String(item.bottleMl),
    pourMl: String(fromMl(item.pourMl, unit)),
    price: item.price?.toFixed(2) ?? "",
    purchaseDate: item.purchaseDate ?? "",
    shelf: item.shelf ?? "",
    note: item.note ?? "",
  };
}

export function typedDetailsSchema(
  unit: VolumeUnit,
): z.ZodType<Details, TypedDetails> {
  return z
    .record(detailsSchema.keyof(), z.string().trim())
    .transform((typed): unknown => ({
      bottleMl: parseGrouped(typed.bottleMl),
      pourMl: parseVolume(typed.pourMl, unit),
      price: parseGrouped(typed.price),
      purchaseDate: typed.purchaseDate || null,
      shelf: typed.shelf || null,
      note: typed.note || null,
    }))
    .pipe(detailsSchema);
}

export function changedDetails(before: Details, after: Details): CellarChanges {
  return Object.fromEntries(
    detailsSchema
      .keyof()
      .options.filter((field) => after[field] !== before[field])
      .map((field) => [field, after[field]]),
  );
}
