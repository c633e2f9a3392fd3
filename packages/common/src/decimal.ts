/** A number typed with a decimal point or comma. Empty text is null, and anything else is NaN. */
export function parseDecimal(text: string): number | null {
  const trimmed = text.trim();
  if (trimmed === "") return null;
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(trimmed)
    ? Number(trimmed.replace(",", "."))
    : NaN;
}
