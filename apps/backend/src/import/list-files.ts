import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { readdir, readFile } from "node:fs/promises";
import { extname, join } from "node:path";
import type { NamedBarcode, Readers } from "./sources/list-row";
import {
  OPEN_FOOD_FACTS_FOLDER,
  OPEN_FOOD_FACTS_READERS,
} from "./sources/open-food-facts";
import { type ProductList, PUBLISHERS, READERS } from "./sources/publishers";

export class UnreadableListError extends Error {
  constructor(file: string, cause: unknown) {
    const reason = cause instanceof Error ? cause.message : String(cause);
    super(`Cannot read ${file}: ${reason}`, { cause });
  }
}

export async function readProductLists(
  directory: string,
): Promise<ProductList[]> {
  const lists: ProductList[] = [];
  for (const publisher of PUBLISHERS) {
    for (const file of await filesIn(directory, publisher)) {
      const rows = await readRows(directory, file, READERS[publisher]);
      lists.push({ publisher, file, rows });
    }
  }
  return lists;
}

export async function readOpenFoodFactsProducts(
  directory: string,
): Promise<NamedBarcode[]> {
  const byBarcode = new Map<string, NamedBarcode>();
  for (const file of await filesIn(directory, OPEN_FOOD_FACTS_FOLDER)) {
    const products = await readRows(directory, file, OPEN_FOOD_FACTS_READERS);
    for (const product of products) byBarcode.set(product.barcode, product);
  }
  return [...byBarcode.values()];
}

/** A hash of every list in the folder, or null if it holds none. */
export async function fingerprintLists(
  directory: string,
): Promise<string | null> {
  const folders = [...PUBLISHERS, OPEN_FOOD_FACTS_FOLDER];
  const files = (
    await Promise.all(folders.map((folder) => filesIn(directory, folder)))
  ).flat();
  if (files.length === 0) return null;

  const hash = createHash("sha256");
  for (const file of files)
    hash.update(file).update(await readFile(join(directory, file)));
  return hash.digest("hex");
}

/** Files are named for their date, so this is oldest first. */
async function filesIn(directory: string, folder: string): Promise<string[]> {
  const path = join(directory, folder);
  if (!existsSync(path)) return [];
  return (await readdir(path, { withFileTypes: true }))
    .filter((entry) => !entry.isDirectory() && !entry.name.startsWith("."))
    .map((entry) => `${folder}/${entry.name}`)
    .sort();
}

async function readRows<Row>(
  directory: string,
  file: string,
  readers: Readers<Row>,
): Promise<Row[]> {
  return parseList(file, await readFile(join(directory, file)), readers);
}

export async function parseList<Row>(
  file: string,
  content: Uint8Array,
  readers: Readers<Row>,
): Promise<Row[]> {
  try {
    const read = readers[extname(file).toLowerCase()];
    if (!read)
      throw new Error(
        `This folder takes ${Object.keys(readers).join(" and ")} files`,
      );
    const rows = await read(content);
    if (rows.length === 0) throw new Error("It holds no products");
    return rows;
  } catch (cause) {
    throw new UnreadableListError(file, cause);
  }
}
