import { z } from "zod";

export const idSchema = z.uuid("That id is not valid.").toLowerCase();

export const idParamsSchema = z.object({ id: idSchema });

export const instantSchema = z.iso.datetime({ offset: true });

/** A calendar day with no time zone, such as 1990-04-23. */
export const daySchema = z.iso
  .date("Enter a real date.")
  .refine((day) => day >= "1900-01-01", "Enter a date from 1900 on.");

export const countrySchema = z
  .string("Choose a country.")
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, "Choose a country.");

/** As it was scanned or typed. `barcodeReadings` judges its digits. */
export const typedBarcodeSchema = z.string().max(100);

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

/** Trimmed text of at most `maxLength` characters. */
export function textSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString("en")} characters.`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      "Remove the unreadable character.",
    );
}

/** An empty query parameter, as in `?type=`, counts as left out. */
export function omitIfEmpty(value: unknown): unknown {
  return value === "" ? undefined : value;
}
