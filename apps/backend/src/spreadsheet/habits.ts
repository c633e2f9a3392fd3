import type { ColumnRole, DateOrder } from "@copita/validators/cellar-import";
import { dateOrderOf, isAmbiguousDate } from "./cells/dates";
import { unitOfLevels } from "./cells/levels";
import { type DecimalMark, decimalMarkOf } from "./cells/numbers";
import {
  type SizeUnits,
  type Unit,
  unitIn,
  unitOfSizes,
} from "./cells/volumes";
import type { Column } from "./table";

/** How a sheet writes things, as far as its headings and its plain cases show. It settles the unclear ones. */
export interface Habits {
  sizeUnits: SizeUnits;
  levelUnit?: Unit;
  pourUnit: Unit;
  decimalMark?: DecimalMark;
  dateOrder?: DateOrder;
  hasAmbiguousDates: boolean;
}

export function habitsOf(columns: Column[], chosenOrder?: DateOrder): Habits {
  const column = (wanted: ColumnRole): Omit<Column, "role"> =>
    columns.find(({ role }) => role === wanted) ?? { heading: "", values: [] };
  const size = column("size");
  const level = column("level");
  const dates = column("purchaseDate").values;
  const evidentOrder = dateOrderOf(dates);

  return {
    sizeUnits: {
      stated: unitIn(size.heading),
      usual: unitOfSizes(size.values),
    },
    levelUnit: unitIn(level.heading) ?? unitOfLevels(level.values),
    pourUnit: unitIn(column("pour").heading) ?? "ml",
    decimalMark: decimalMarkOf(column("price").values),
    dateOrder: evidentOrder ?? chosenOrder,
    hasAmbiguousDates: !evidentOrder && dates.some(isAmbiguousDate),
  };
}
