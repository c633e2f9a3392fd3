import { z } from "zod";
import type { Readers } from "../sources/list-row";
import {
  OPEN_FOOD_FACTS_FOLDER,
  OPEN_FOOD_FACTS_READERS,
} from "../sources/open-food-facts";
import { READERS } from "../sources/publishers";
import { fetchFile, fetchOk } from "./fetch";
import { fetchOpenFoodFactsSpirits } from "./open-food-facts";

/** A list that its publisher still offers. */
export interface Offer {
  folder: string;
  address: string;
  extension: string;
  fetch(address: string): Promise<Uint8Array>;
  readers: Readers<unknown>;
}

const ckanPackageSchema = z.object({
  result: z.object({
    resources: z.array(
      z.object({
        url: z.string(),
        created: z.string().nullish(),
        last_modified: z.string().nullish(),
      }),
    ),
  }),
});

export const OFFERS: Offer[] = [
  {
    folder: "michigan",
    address: "https://documents.apps.lara.state.mi.us/mlcc/webprbk.txt",
    extension: ".txt",
    fetch: fetchFile,
    readers: READERS.michigan,
  },
  {
    folder: "iowa",
    address: "https://idh-be.iowa.gov/api/v1/datasets/1029/rows.json",
    extension: ".zip",
    fetch: fetchFile,
    readers: READERS.iowa,
  },
  {
    folder: "british-columbia",
    address:
      "https://catalogue.data.gov.bc.ca/api/3/action/package_show?id=bc-liquor-store-product-price-list-historical-prices",
    extension: ".csv",
    fetch: fetchNewestCkanCsv,
    readers: READERS["british-columbia"],
  },
  {
    folder: "oregon",
    address:
      "https://data.oregon.gov/api/v3/views/vmf2-f83h/export.csv?accessType=DOWNLOAD",
    extension: ".csv",
    fetch: fetchFile,
    readers: READERS.oregon,
  },
  {
    folder: "new-york",
    address:
      "https://data.ny.gov/api/views/n2dz-pwuk/rows.csv?accessType=DOWNLOAD",
    extension: ".csv",
    fetch: fetchFile,
    readers: READERS["new-york"],
  },
  {
    folder: OPEN_FOOD_FACTS_FOLDER,
    address:
      "https://static.openfoodfacts.org/data/en.openfoodfacts.org.products.csv.gz",
    extension: ".csv",
    fetch: fetchOpenFoodFactsSpirits,
    readers: OPEN_FOOD_FACTS_READERS,
  },
];

async function fetchNewestCkanCsv(address: string): Promise<Uint8Array> {
  const reply = ckanPackageSchema.safeParse(
    await (await fetchOk(address)).json(),
  );
  const [newest] = (reply.data?.result.resources ?? [])
    .filter(({ url }) => url.toLowerCase().endsWith(".csv"))
    .map(({ url, created, last_modified }) => ({
      url,
      date: last_modified ?? created ?? "",
    }))
    .sort((a, b) => b.date.localeCompare(a.date));
  if (!newest) throw new Error("The data catalogue lists no CSV file");
  return fetchFile(newest.url);
}
