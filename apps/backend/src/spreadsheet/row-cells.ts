import type { ColumnRole } from "@copita/validators/cellar-import";
import { ZodError } from "zod";
import { CellProblem } from "./cells/cell-problem";
import type { Column } from "./table";

const LONGEST_QUOTE = 40;
const NO_VALUE = /^([-–—?]*|#?n\/?a|none|unknown|tbd)$/i;

/** One row's cells, by what their columns hold. */
export interface RowCells {
  /** The filled cells, as they were typed. */
  texts(role: ColumnRole): string[];
  /** Reads each cell that has a value. A problem comes out quoting the heading and the cell. */
  read<Value>(
    role: ColumnRole,
    reader: (text: string, heading: string) => Value,
  ): Value[];
}

export function cellsByRole(columns: Column[], cells: string[]): RowCells {
  const filled = columns.flatMap(({ role, heading }, place) =>
    cells[place] ? { role, heading, text: cells[place] } : [],
  );
  const under = (wanted: ColumnRole): typeof filled =>
    filled.filter(({ role }) => role === wanted);

  return {
    texts: (role) => under(role).map(({ text }) => text),
    read: (role, reader) =>
      under(role)
        .filter(({ text }) => hasValue(text))
        .map(({ heading, text }) => {
          try {
            // Makes plain digits and spaces of "¾", "７００" and no-break spaces.
            return reader(text.normalize("NFKC"), heading);
          } catch (error) {
            throw new CellProblem(
              `${heading} is “${shorten(text)}”. ${adviceIn(error)}`,
            );
          }
        }),
  };
}

/** False for what people type in place of a value, such as "-" or "n/a". */
export function hasValue(text: string): boolean {
  return !NO_VALUE.test(text);
}

export function shorten(text: string): string {
  return text.length > LONGEST_QUOTE
    ? `${text.slice(0, LONGEST_QUOTE)}…`
    : text;
}

/** Throws any error that is not about what the member typed. */
export function adviceIn(error: unknown): string {
  if (error instanceof CellProblem) return error.message;
  if (error instanceof ZodError && error.issues[0])
    return error.issues[0].message;
  throw error;
}
