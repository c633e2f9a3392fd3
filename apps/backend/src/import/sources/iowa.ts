import { unzipSync } from "fflate";
import { z } from "zod";
import type { ListRow } from "./list-row";
import { abvOfProof, readBottleMl } from "./measures";
import { type Cells, decodeUtf8, readCsv, readTable } from "./table";

const HEADINGS = {
  code: ["Item Number", "item_no"],
  name: ["Item Description", "im_desc"],
  category: ["Category Name"],
  vendor: ["Vendor Name"],
  ml: ["Bottle Volume (ml)"],
  proof: ["Proof"],
  barcode: ["UPC"],
};
const NAME_LENGTH = 60;

// Highly allocated, special order, discontinued, do not order and the like.
const LEADING_STOCK_NOTES = /^((HA|SOOH|DISCO|DNO|CM|SPECIAL ORDER)\s+)+/;
const TRAILING_STOCK_NOTES =
  /\s*(USE ?(ITEM )?CODE|\bUSE( COD?| C| \d+)?$|\b(DISCO|DISC|DNO|NO VOR|SOOH|HA)\b).*/;

const recordSchema = z.record(z.string(), z.unknown());

export function readIowaCsv(file: Uint8Array): ListRow[] {
  return readCsv(file, HEADINGS).map(readProduct);
}

/** The zip holds a JSON object on each line. */
export function readIowaZip(file: Uint8Array): ListRow[] {
  const records = Object.values(unzipSync(file))
    .flatMap((entry) => decodeUtf8(entry).split("\n"))
    .filter((line) => line.trim() !== "")
    .map((line) => recordSchema.parse(JSON.parse(line)));
  const fields = [...new Set(records.flatMap(Object.keys))];
  const rows = records.map((record) =>
    fields.map((field) => String(record[field] ?? "")),
  );
  return readTable([fields, ...rows], HEADINGS).map(readProduct);
}

function readProduct(cell: Cells<keyof typeof HEADINGS>): ListRow {
  const listed = cell("name");
  return {
    code: cell("code"),
    name: listed
      .replace(LEADING_STOCK_NOTES, "")
      .replace(TRAILING_STOCK_NOTES, ""),
    isCut:
      listed.length === NAME_LENGTH &&
      !TRAILING_STOCK_NOTES.test(listed.slice(5)),
    // BP is a barrel pick.
    isPrivateBarrel: /^(HA )?BP /.test(listed),
    category: cell("category"),
    abvPct: abvOfProof(cell("proof")),
    vendor: cell("vendor"),
    bottleMl: readBottleMl(`${cell("ml")} ml`),
    barcodes: [cell("barcode")],
  };
}
