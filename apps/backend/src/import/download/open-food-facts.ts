import { createInterface } from "node:readline";
import { Readable } from "node:stream";
import Papa from "papaparse";
import { fetchOk } from "./fetch";

const KEPT_COLUMNS = ["code", "product_name", "brands", "quantity"];
const SPIRIT_TAG = /(^|,)en:(distilled-beverages|hard-liquors|liqueurs)(,|$)/;

/** The export is every food there is, over a gigabyte of gzipped and unquoted TSV, so it is sifted as it arrives. */
export async function fetchOpenFoodFactsSpirits(
  address: string,
): Promise<Uint8Array> {
  const { body } = await fetchOk(address);
  if (!body) throw new Error("The reply is empty");
  const input = Readable.fromWeb(
    body.pipeThrough(new DecompressionStream("gzip")),
  );

  let headings: string[] | undefined;
  const spirits = [KEPT_COLUMNS];
  for await (const line of createInterface({ input })) {
    const cells = line.split("\t");
    const columns = (headings ??= cells);
    const cell = (heading: string): string =>
      cells[columns.indexOf(heading)] ?? "";
    if (SPIRIT_TAG.test(cell("categories_tags")))
      spirits.push(KEPT_COLUMNS.map(cell));
  }
  return new TextEncoder().encode(Papa.unparse(spirits));
}
