import { importCatalog, stateOfLists } from "@/import/import-catalog";
import { UnreadableListError } from "@/import/list-files";
import type { Db } from "@/schema/tables";

export async function importListsOnce(
  db: Db,
  directory: string,
): Promise<void> {
  const state = await stateOfLists(db, directory);
  if (state === "imported") return;
  if (state === "none") {
    console.log(
      "For the full catalog, run `npm run catalog:download` and start again.",
    );
    return;
  }

  console.log(`Importing the catalog from ${directory}, this once…`);
  try {
    const { spirits } = await importCatalog(db, directory, (step) =>
      console.log(`  ${step}`),
    );
    console.log(`  ${spirits.toLocaleString("en")} spirits`);
  } catch (error) {
    if (!(error instanceof UnreadableListError)) throw error;
    console.error(`  Nothing was imported. ${error.message}`);
  }
}
