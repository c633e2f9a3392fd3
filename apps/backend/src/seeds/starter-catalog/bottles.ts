import { toStoredBarcode } from "@copita/common/barcode";
import { type SpiritType, spiritFactsSchema } from "@copita/validators/spirit";
import { z } from "zod";
import { BARCODES } from "./barcodes";
import { OTHER_NAMES } from "./other-names";
import { BOURBON } from "./tables/bourbon";
import { COGNAC } from "./tables/cognac";
import { GIN } from "./tables/gin";
import { LIQUEURS } from "./tables/liqueurs";
import { MEZCAL } from "./tables/mezcal";
import { OTHER_SPIRITS } from "./tables/other-spirits";
import { RUM } from "./tables/rum";
import { SCOTCH } from "./tables/scotch";
import { TEQUILA } from "./tables/tequila";
import { VODKA } from "./tables/vodka";
import { WORLD_WHISKY } from "./tables/world-whisky";

const starterBottleSchema = spiritFactsSchema.extend({
  officialNotes: z.string(),
  popularity: z.int().min(60).max(100),
  barcodes: z
    .array(z.object({ barcode: z.string(), bottleMl: z.int() }))
    .optional(),
  alsoListedAs: z.array(z.string()).optional(),
});
export type StarterBottle = z.infer<typeof starterBottleSchema>;

/**
 * Well-known bottles, model-written, so that the app is of use before any list is imported.
 * A strength that differs by market is that of a main one, or is left out.
 */
export const STARTER_BOTTLES: StarterBottle[] = [
  ...readTable("whisky", SCOTCH),
  ...readTable("whisky", WORLD_WHISKY),
  ...readTable("bourbon", BOURBON),
  ...readTable("rum", RUM),
  ...readTable("gin", GIN),
  ...readTable("cognac", COGNAC),
  ...readTable("tequila", TEQUILA),
  ...readTable("mezcal", MEZCAL),
  ...readTable("vodka", VODKA),
  ...readTable("other", OTHER_SPIRITS),
  ...readTable("other", LIQUEURS),
];

function readTable(type: SpiritType, table: string): StarterBottle[] {
  return table
    .split("\n")
    .filter(Boolean)
    .map((line) => readBottle(type, line));
}

function readBottle(type: SpiritType, line: string): StarterBottle {
  const [
    name = "",
    style,
    producer,
    country,
    region,
    abv,
    age,
    popularity,
    officialNotes,
  ] = line.split("|").map((cell) => cell.trim());

  return starterBottleSchema.parse({
    name,
    type,
    style: style || null,
    producer: producer || null,
    country: country || null,
    region: region || null,
    abvPct: abv ? Number(abv) : null,
    ageYears: age ? Number(age) : null,
    popularity: Number(popularity),
    officialNotes,
    barcodes: Object.entries(BARCODES[name] ?? {}).map(
      ([printed, bottleMl]) => ({
        barcode: toStoredBarcode(printed),
        bottleMl,
      }),
    ),
    alsoListedAs: OTHER_NAMES[name],
  });
}
