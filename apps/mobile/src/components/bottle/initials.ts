// Words that follow a brand without being part of it.
const NOT_BRAND =
  /^(\d|(gin|rum|vodka|whiske?y|bourbon|rye|tequila|mezcal|cognac|vs|vsop|xo|no\.?|single|small|straight|london|dry|original|blanco|silver|reposado|añejo)$)/i;

/** One or two letters for the drawn label: "L" for Lagavulin 16 Year Old, "MM" for Maker's Mark. */
export function brandInitials(name: string): string {
  const [first = "", second = ""] =
    name.replace(/^the /i, "").match(/[\p{Letter}\d]\S*/gu) ?? [];
  const words = NOT_BRAND.test(second) ? [first] : [first, second];
  return words.map(([initial = ""]) => initial.toUpperCase()).join("");
}
