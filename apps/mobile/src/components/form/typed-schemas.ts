import { parseDecimal } from "@copita/common/decimal";
import { z } from "zod";

/** A number as it is typed, with a point or a comma, judged by the rule that the server uses. Empty is null. */
export function typedNumber<Parsed>(
  rule: z.ZodType<Parsed>,
): z.ZodType<Parsed, string> {
  return z
    .string()
    .transform((text): unknown => parseDecimal(text))
    .pipe(rule);
}

/** A field's text, judged by the rule that the server uses. Empty is null. */
export function typedText<Parsed>(
  rule: z.ZodType<Parsed>,
): z.ZodType<Parsed, string> {
  return z
    .string()
    .transform((text): unknown => text.trim() || null)
    .pipe(rule);
}
