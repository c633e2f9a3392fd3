import {
  barcodeReadings,
  MISTYPED_BARCODE_MESSAGE,
  printedBarcode,
} from "@copita/common/barcode";
import {
  spiritEntrySchema,
  type SpiritFix,
} from "@copita/validators/moderation";
import { z } from "zod";
import { typedNumber, typedText } from "@/components/form/typed-schemas";

const rules = spiritEntrySchema.shape;

const barcodeLines = z
  .string()
  .transform((text) =>
    text.split(/[\n,;]/).filter((line) => line.trim() !== ""),
  )
  .refine(
    (lines) => lines.every((line) => barcodeReadings(line).length > 0),
    MISTYPED_BARCODE_MESSAGE,
  );

export const entryFormSchema = z.object({
  name: rules.name,
  type: typedText(rules.type),
  style: typedText(rules.style),
  producer: typedText(rules.producer),
  country: typedText(rules.country),
  region: typedText(rules.region),
  abvPct: typedNumber(rules.abvPct),
  ageYears: typedNumber(rules.ageYears),
  officialNotes: typedText(rules.officialNotes),
  barcodes: barcodeLines,
});

export type TypedEntry = z.input<typeof entryFormSchema>;

export function toTypedEntry(spirit: SpiritFix): TypedEntry {
  return {
    name: spirit.name ?? "",
    type: spirit.type ?? "",
    style: spirit.style ?? "",
    producer: spirit.producer ?? "",
    country: spirit.country ?? "",
    region: spirit.region ?? "",
    abvPct: String(spirit.abvPct ?? ""),
    ageYears: String(spirit.ageYears ?? ""),
    officialNotes: spirit.officialNotes ?? "",
    barcodes: spirit.barcodes?.map(printedBarcode).join("\n") ?? "",
  };
}
