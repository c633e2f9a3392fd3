import { importCatalog, stateOfLists } from "@/import/import-catalog";
import { UnreadableListError } from "@/import/list-files";
import { formatReport } from "@/import/report";
import { prepareDatabase } from "@/prepare-database";
import { connect } from "@/schema/connection";
import { catalogSettingsSchema } from "@/settings/catalog-settings";
import { readSettings } from "@/settings/read-settings";

const { DATABASE_URL, CATALOG_DIR } = readSettings(catalogSettingsSchema);
const connection = connect(DATABASE_URL);

try {
  await prepareDatabase(connection);
  if ((await stateOfLists(connection.db, CATALOG_DIR)) === "none") {
    fail(
      `There are no lists in ${CATALOG_DIR}. Run "npm run catalog:download" first, or set CATALOG_DIR.`,
    );
  } else {
    const report = await importCatalog(connection.db, CATALOG_DIR, console.log);
    console.log(formatReport(report));
  }
} catch (error) {
  if (!(error instanceof UnreadableListError)) throw error;
  fail(
    `${error.message}\nNothing was imported. Mend or remove that file, and run this again.`,
  );
} finally {
  await connection.close();
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}
