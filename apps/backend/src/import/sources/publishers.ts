import { readBritishColumbia } from "./british-columbia";
import { readIowaCsv, readIowaZip } from "./iowa";
import type { ListRow, Readers } from "./list-row";
import { readMichiganBook, readMichiganSheet } from "./michigan";
import { readNewYork } from "./new-york";
import { readOregon } from "./oregon";
import { readSystembolaget } from "./systembolaget";
import { readVinmonopolet } from "./vinmonopolet";

/** Each is the name of a folder. Where lists disagree, the earlier one is believed. */
export const PUBLISHERS = [
  "michigan",
  "vinmonopolet",
  "british-columbia",
  "systembolaget",
  "oregon",
  "iowa",
  "new-york",
] as const;
export type Publisher = (typeof PUBLISHERS)[number];

/** These two often list a bottle twice, or give its ABV where the proof should be. */
export function isCareless(publisher: string): boolean {
  return publisher === "iowa" || publisher === "new-york";
}

export const READERS: Record<Publisher, Readers<ListRow>> = {
  michigan: { ".txt": readMichiganBook, ".xlsx": readMichiganSheet },
  vinmonopolet: { ".csv": readVinmonopolet },
  "british-columbia": { ".csv": readBritishColumbia },
  systembolaget: { ".csv": readSystembolaget },
  oregon: { ".csv": readOregon },
  iowa: { ".csv": readIowaCsv, ".zip": readIowaZip },
  "new-york": { ".csv": readNewYork },
};

export interface ProductList {
  publisher: Publisher;
  /** Its path inside the catalog folder. */
  file: string;
  rows: ListRow[];
}
