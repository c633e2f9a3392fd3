import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { basename, join } from "node:path";

/** Photo files, by the URL that the API gives them. */
export interface MediaStore {
  save(url: string, bytes: Buffer): Promise<void>;
  read(url: string): Promise<Buffer<ArrayBuffer>>;
  remove(url: string): Promise<void>;
}

export async function openDiskMediaStore(
  directory: string,
): Promise<MediaStore> {
  await mkdir(directory, { recursive: true, mode: 0o700 });
  const pathOf = (url: string): string => join(directory, basename(url));
  return {
    save: (url, bytes) => writeFile(pathOf(url), bytes),
    read: (url) => readFile(pathOf(url)),
    remove: (url) => rm(pathOf(url), { force: true }),
  };
}
