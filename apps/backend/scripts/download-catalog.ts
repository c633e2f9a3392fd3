import { countOf } from "@copita/common/wording";
import { downloadLists } from "@/import/download/download-lists";
import { OFFERS } from "@/import/download/offers";
import { catalogSettingsSchema } from "@/settings/catalog-settings";
import { readSettings } from "@/settings/read-settings";

const { CATALOG_DIR } = readSettings(
  catalogSettingsSchema.pick({ CATALOG_DIR: true }),
);

console.log(
  `Downloading into ${CATALOG_DIR}. Open Food Facts comes last and is over 1 GB.`,
);
for await (const outcome of downloadLists(OFFERS, CATALOG_DIR, new Date())) {
  if ("failure" in outcome) {
    console.error(`Skipped ${outcome.folder}: ${outcome.failure}`);
    process.exitCode = 1;
  } else {
    console.log(`Saved ${outcome.file} (${countOf(outcome.rows, "row")})`);
  }
}
