import { z } from "zod";
import {
  idSchema,
  instantSchema,
  typedBarcodeSchema,
} from "./fields.validator";
import { photoUrlSchema } from "./photo.validator";
import { optionalPositionFields } from "./position.validator";
import { spiritSummarySchema } from "./spirit.validator";

export const SYMBOLOGIES = ["ean13", "ean8", "upc_a", "upc_e"] as const;
/** What the camera says it read. Eight digits mean different things as UPC-E and as EAN-8. */
export type Symbology = (typeof SYMBOLOGIES)[number];

const scanModeSchema = z.enum(["label", "barcode"]);
export type ScanMode = z.infer<typeof scanModeSchema>;

export const barcodeScanSchema = z.object({
  barcode: typedBarcodeSchema,
  symbology: z.enum(SYMBOLOGIES).optional(),
  ...optionalPositionFields,
});
export type BarcodeScan = z.infer<typeof barcodeScanSchema>;

export const labelScanSchema = z.object({
  photoUrl: photoUrlSchema,
  ...optionalPositionFields,
});
export type LabelScan = z.infer<typeof labelScanSchema>;

const candidateSchema = z.object({
  spirit: spiritSummarySchema,
  confidence: z.number(),
  bottleMl: z.int().nullable().describe("The size that the barcode stands for"),
});
export type Candidate = z.infer<typeof candidateSchema>;

export const scanResultSchema = z.object({
  scanId: idSchema,
  candidates: z.array(candidateSchema),
  unknownBarcode: z
    .string()
    .nullable()
    .describe("A valid barcode that no spirit has yet"),
  tooLittleText: z.boolean(),
});
export type ScanResult = z.infer<typeof scanResultSchema>;

export const scanChoiceSchema = z.object({
  spiritId: idSchema,
  ...optionalPositionFields,
});
export type ScanChoice = z.infer<typeof scanChoiceSchema>;

export const recentScanSchema = z.object({
  id: idSchema,
  mode: scanModeSchema,
  spirit: spiritSummarySchema,
  createdAt: instantSchema,
});
export type RecentScan = z.infer<typeof recentScanSchema>;
