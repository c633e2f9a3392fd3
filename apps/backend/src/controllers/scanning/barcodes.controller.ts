import {
  barcodeReadings,
  MISTYPED_BARCODE_MESSAGE,
} from "@copita/common/barcode";
import {
  MAX_CANDIDATES,
  MAX_UNSURE_CONFIDENCE,
} from "@copita/common/candidates";
import type { Candidate, Symbology } from "@copita/validators/scan";
import { sql } from "kysely";
import { Refusal } from "@/errors";
import type { Db } from "@/schema/tables";
import type { Services } from "@/services";
import {
  SPIRIT_SUMMARY_COLUMNS,
  withActiveSpirits,
} from "@/controllers/catalog/spirits.controller";

/** The stored forms of a number, likeliest first. Refuses one that is mistyped. */
export function readBarcode(
  input: string,
  symbology?: Symbology,
): [string, ...string[]] {
  const [likeliest, ...others] = barcodeReadings(input, symbology);
  if (!likeliest)
    throw new Refusal(422, "invalid_barcode", MISTYPED_BARCODE_MESSAGE);
  return [likeliest, ...others];
}

/** The spirits that carry a barcode, in the catalog or by this member's own suggestion. */
export async function spiritsWithBarcode(
  db: Db,
  userId: string,
  readings: string[],
): Promise<Candidate[]> {
  const listed = db
    .selectFrom("barcodes")
    .select(["spiritId", "bottleMl"])
    .where("barcode", "in", readings);
  const suggested = db
    .selectFrom("suggestions")
    .select(["spiritId", sql<null>`NULL`.as("bottleMl")])
    .where("userId", "=", userId)
    .where("barcode", "in", readings)
    .where("state", "=", "pending");

  const rows = await db
    .selectFrom(listed.unionAll(suggested).as("carriers"))
    .innerJoin("spirits", "spirits.id", "carriers.spiritId")
    .select(SPIRIT_SUMMARY_COLUMNS)
    .select((eb) => eb.fn.max("carriers.bottleMl").as("bottleMl"))
    .where((eb) =>
      eb("spirits.status", "=", "active").or(
        eb.and({ "spirits.status": "pending", "spirits.ownerId": userId }),
      ),
    )
    .groupBy("spirits.id")
    .orderBy("spirits.popularity", "desc")
    .orderBy("spirits.name")
    .limit(MAX_CANDIDATES)
    .execute();
  return rows.map(({ bottleMl, ...spirit }) => ({
    spirit,
    bottleMl,
    confidence: 1 / rows.length,
  }));
}

/** Candidates for a barcode that we lack, from the name that an unclear list row or Open Food Facts gives it. */
export async function guessFromLooseName(
  { db, matcher }: Services,
  readings: string[],
): Promise<Candidate[]> {
  const columns = ["barcode", "name", "bottleMl"] as const;
  const looseNames = db
    .selectFrom("looseBarcodes")
    .select(columns)
    .unionAll(db.selectFrom("openFoodFacts").select(columns));
  const product = await db
    .selectFrom(looseNames.as("looseNames"))
    .selectAll()
    .where("barcode", "in", readings)
    .executeTakeFirst();
  if (!product) return [];

  const [matches = []] = await matcher.matchNames([product.name]);
  return (await withActiveSpirits(db, matches)).map(
    ({ spirit, confidence }) => ({
      spirit,
      confidence: Math.min(confidence, MAX_UNSURE_CONFIDENCE),
      bottleMl: product.bottleMl,
    }),
  );
}
