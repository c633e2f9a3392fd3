// The phone writes this format and the server reads it. Members keep their exports, so a heading never changes.
import type { CellarItem } from "@copita/validators/cellar";
import type { ColumnRole } from "@copita/validators/cellar-import";

/** Stands in for the id of a spirit that is not in the catalog. */
export const PRIVATE_SPIRIT = "private";

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = "\uFEFF";

// Apostrophes that the member typed count too, so that taking ours off again is exact.
const FORMULA_START = /^'*[=+\-@]/;

type Cell = string | number | null;

interface ExportColumn {
  role: ColumnRole;
  heading: string;
  cell(item: CellarItem): Cell;
}

export const EXPORT_COLUMNS: ExportColumn[] = [
  { role: "name", heading: "Name", cell: (item) => item.spirit.name },
  { role: "type", heading: "Type", cell: (item) => item.spirit.type },
  { role: "abv", heading: "ABV", cell: (item) => item.spirit.abvPct },
  {
    role: "status",
    heading: "Status",
    cell: ({ list, state }) => (list === "wishlist" ? list : state),
  },
  { role: "size", heading: "Size (ml)", cell: (item) => item.bottleMl },
  { role: "level", heading: "Level (ml)", cell: (item) => item.remainingMl },
  { role: "pour", heading: "Pour (ml)", cell: (item) => item.pourMl },
  { role: "price", heading: "Price", cell: (item) => item.price },
  {
    role: "purchaseDate",
    heading: "Purchase date",
    cell: (item) => item.purchaseDate,
  },
  { role: "shelf", heading: "Shelf", cell: (item) => item.shelf },
  { role: "note", heading: "Note", cell: (item) => item.note },
  {
    role: "catalogId",
    heading: "Copita id",
    cell: ({ spirit }) =>
      spirit.status === "pending" ? PRIVATE_SPIRIT : spirit.id,
  },
];

/** One row for each bottle or wish, by name. */
export function toCsv(items: CellarItem[]): string {
  const headings = EXPORT_COLUMNS.map(({ heading }) => heading);
  const { compare } = new Intl.Collator("en");
  const rows = [...items]
    .sort((a, b) => compare(a.spirit.name, b.spirit.name))
    .map((item) => EXPORT_COLUMNS.map(({ cell }) => cell(item)));
  return BYTE_ORDER_MARK + [headings, ...rows].map(toLine).join("");
}

function toLine(cells: Cell[]): string {
  const fields = cells.map((cell) =>
    typeof cell === "string"
      ? `"${guardFormula(cell).replace(/"/g, '""')}"`
      : cell,
  );
  return `${fields.join(",")}\r\n`;
}

/** An apostrophe keeps a spreadsheet program from running the text as a formula. */
function guardFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function withoutFormulaGuard(text: string): string {
  return FORMULA_START.test(text) ? text.replace(/^'/, "") : text;
}
