import { mkdir, rename, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { format } from "date-fns";
import { parseList } from "../list-files";
import type { Offer } from "./offers";

type Outcome =
  | { folder: string; file: string; rows: number }
  | { folder: string; failure: string };

/** Tries every offer in turn. A reply that cannot be read is never saved. */
export async function* downloadLists(
  offers: Offer[],
  directory: string,
  today: Date,
): AsyncGenerator<Outcome> {
  for (const offer of offers) {
    try {
      yield await download(offer, directory, today);
    } catch (error) {
      yield { folder: offer.folder, failure: explain(error) };
    }
  }
}

async function download(
  offer: Offer,
  directory: string,
  today: Date,
): Promise<Outcome> {
  const { folder, address, extension, readers } = offer;
  const file = `${folder}/${format(today, "yyyy-MM")}${extension}`;
  const content = await offer.fetch(address);
  const rows = await parseList(file, content, readers);

  // Imports skip dot files, so they never meet half a list.
  const unfinished = join(directory, folder, ".download");
  await mkdir(join(directory, folder), { recursive: true });
  await writeFile(unfinished, content);
  await rename(unfinished, join(directory, file));
  return { folder, file, rows: rows.length };
}

/** fetch says only "fetch failed", and keeps the reason in `cause`. */
function explain(error: unknown): string {
  if (error instanceof TypeError && error.cause instanceof Error)
    return `${error.message}: ${error.cause.message}`;
  return error instanceof Error ? error.message : String(error);
}
