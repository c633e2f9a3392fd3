import { z } from "zod";
import { cellarItemSchema } from "./cellar.validator";
import { idSchema, instantSchema, textSchema } from "./fields.validator";
import { spiritFactsSchema, spiritSummarySchema } from "./spirit.validator";

export const MAX_SPREADSHEET_MEGABYTES = 5;
export const MAX_SPREADSHEET_ROWS = 10_000;
const MAX_IMPORTED_BOTTLES = 10_000;

const QUANTITY_MESSAGE = "Enter a quantity from 1 to 100.";

export const COLUMN_ROLES = [
  "ignored",
  "name",
  "brand",
  "expression",
  "age",
  "barcode",
  "quantity",
  "size",
  "level",
  "status",
  "price",
  "purchaseDate",
  "shelf",
  "note",
  "type",
  "abv",
  "pour",
  "catalogId",
] as const;
const columnRoleSchema = z.enum(COLUMN_ROLES);
/** What a column of a spreadsheet holds. */
export type ColumnRole = z.infer<typeof columnRoleSchema>;

const dateOrderSchema = z.enum(["dayFirst", "monthFirst"]);
export type DateOrder = z.infer<typeof dateOrderSchema>;

/** The member's corrections to how a file is read, as form fields. */
export const readingOptionsSchema = z
  .object({
    sheet: z.string().describe("A sheet of the workbook, by name"),
    roles: z
      .string()
      .transform((text) => text.split(","))
      .pipe(z.array(columnRoleSchema))
      .describe("What each column holds, such as name,ignored,size"),
    dateOrder: dateOrderSchema,
  })
  .partial();
export type ReadingOptions = z.infer<typeof readingOptionsSchema>;

/** What one row of a spreadsheet says. */
const entrySchema = z.object({
  ...spiritFactsSchema.pick({ name: true, type: true, abvPct: true }).shape,
  quantity: z
    .int(QUANTITY_MESSAGE)
    .min(1, QUANTITY_MESSAGE)
    .max(100, QUANTITY_MESSAGE),
  ...cellarItemSchema.pick({
    list: true,
    state: true,
    bottleMl: true,
    remainingMl: true,
    pourMl: true,
    price: true,
    purchaseDate: true,
    shelf: true,
    note: true,
  }).shape,
});
export type Entry = z.infer<typeof entrySchema>;
export const ENTRY_FIELDS = entrySchema.shape;

const rowFields = {
  rowNumber: z.int().describe("As a spreadsheet program shows it"),
  candidates: z
    .array(z.object({ spirit: spiritSummarySchema, confidence: z.number() }))
    .describe("Best first"),
};

const soundRowSchema = entrySchema.extend(rowFields);
export type SoundRow = z.infer<typeof soundRowSchema>;

const faultyRowSchema = z.object({
  name: z.string(),
  quantity: z.null(),
  bottleMl: z.null(),
  error: z.string().describe("Names the row and the cause"),
  ...rowFields,
});
export type FaultyRow = z.infer<typeof faultyRowSchema>;

export const spreadsheetPreviewSchema = z.object({
  rows: z.array(z.union([soundRowSchema, faultyRowSchema])),
  columns: z.array(
    z.object({
      heading: z.string(),
      example: z.string(),
      role: columnRoleSchema,
    }),
  ),
  sheet: z.string(),
  sheets: z.array(z.string()),
  hasAmbiguousDates: z
    .boolean()
    .describe("Some dates cannot be read without a dateOrder"),
  hasGuessedAccents: z
    .boolean()
    .describe("The file is not Unicode, and was read as Western European"),
});
export type SpreadsheetPreview = z.infer<typeof spreadsheetPreviewSchema>;

function hasSoundLevel({ list, state, bottleMl, remainingMl }: Entry): boolean {
  if (state === "sealed") return remainingMl === bottleMl;
  if (list === "wishlist") return false;
  if (state === "finished") return remainingMl === 0;
  return remainingMl > 0 && remainingMl <= bottleMl;
}

const chosenEntrySchema = entrySchema
  .extend({
    spiritId: idSchema
      .nullable()
      .describe("Null keeps the bottle under its name, as a private spirit"),
  })
  .refine(hasSoundLevel, "The level does not fit the bottle's size and state.");
export type ChosenEntry = z.infer<typeof chosenEntrySchema>;

export const newImportSchema = z.object({
  id: idSchema,
  fileName: textSchema(255),
  entries: z
    .array(chosenEntrySchema)
    .refine(
      (entries) =>
        entries.reduce((sum, { quantity }) => sum + quantity, 0) <=
        MAX_IMPORTED_BOTTLES,
      "Import at most 10,000 bottles at a time.",
    ),
  addsOwnedAgain: z
    .boolean()
    .default(false)
    .describe("Also adds the bottles that the cellar has already"),
});
export type NewImport = z.infer<typeof newImportSchema>;

export const cellarImportSchema = z.object({
  id: idSchema,
  fileName: z.string(),
  addedCount: z.int(),
  createdAt: instantSchema,
});
export type CellarImport = z.infer<typeof cellarImportSchema>;

export const undoneImportSchema = z.object({
  keptCount: z
    .int()
    .describe("Bottles that stay: poured from, edited or reserved since"),
});
export type UndoneImport = z.infer<typeof undoneImportSchema>;
