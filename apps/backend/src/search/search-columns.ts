import { foldText } from "@copita/common/fold";
import type { SpiritFacts } from "@copita/validators/spirit";

/** The columns that search reads. Spread them into every write of a spirit's facts. */
export function searchColumns({ name }: SpiritFacts): { searchText: string } {
  return { searchText: foldText(name) };
}
