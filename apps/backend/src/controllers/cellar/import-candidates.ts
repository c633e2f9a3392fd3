import {
  MAX_CANDIDATES,
  MAX_UNSURE_CONFIDENCE,
  sureCandidate,
} from "@copita/common/candidates";
import { PRIVATE_SPIRIT } from "@copita/common/spreadsheet/export-format";
import { privateSpiritKey } from "@copita/common/spreadsheet/new-bottles";
import { idSchema } from "@copita/validators/fields";
import type { Candidate } from "@copita/validators/scan";
import type { SpiritSummary } from "@copita/validators/spirit";
import { sql } from "kysely";
import type { Db } from "@/schema/tables";
import type { Services } from "@/services";
import type { Clues } from "@/spreadsheet/clues";
import { privateSpiritsByName } from "./import-spirits";
import {
  SPIRIT_SUMMARY_COLUMNS,
  withActiveSpirits,
} from "@/controllers/catalog/spirits.controller";

type Lookup = (key: string) => Candidate[];

/** Looks up a whole sheet's spirits in a few queries, and returns what gives each row its candidates. */
export async function lookUpCandidates(
  services: Services,
  userId: string,
  rows: Clues[],
): Promise<(row: Clues) => Candidate[]> {
  const { db } = services;
  const exported = await activeSpiritsById(
    db,
    rows.map((row) => row.catalogId).filter(isId),
  );
  const ownSpirits = await privateSpiritsByName(db, userId);
  const byBarcode = await lookUpBarcodes(
    db,
    rows.flatMap((row) => row.barcodes),
  );
  const byName = await lookUpNames(
    services,
    rows.flatMap((row) => [row.name, row.nameWithoutBrand]),
  );

  return (row) => {
    // A row that was copied and renamed still has the id of the bottle that it was.
    const listed = exported.get(row.catalogId);
    const spirit =
      listed?.name === row.name
        ? listed
        : ownSpirits.get(privateSpiritKey(row.name));
    if (spirit) return [{ spirit, confidence: 1, bottleMl: null }];
    if (row.catalogId === PRIVATE_SPIRIT)
      return byName(row.name).filter(({ spirit }) => spirit.name === row.name);

    return weigh(row.barcodes.flatMap(byBarcode), namedBy(row, byName));
  };
}

function isId(text: string): boolean {
  return text !== "" && idSchema.safeParse(text).success;
}

function namedBy(
  { name, nameWithoutBrand }: Clues,
  byName: Lookup,
): Candidate[] {
  const candidates = byName(name);
  const sure = sureCandidate(candidates);
  if (sure) return [sure];

  const brandless = sureCandidate(byName(nameWithoutBrand));
  return brandless ? toAskAbout([brandless, ...candidates]) : candidates;
}

/** A barcode settles it, unless the name surely says otherwise. */
function weigh(carriers: Candidate[], named: Candidate[]): Candidate[] {
  if (carriers.length === 0) return named;

  const sure = sureCandidate(named);
  const agreed = carriers.filter(
    ({ spirit }) => !sure || spirit.id === sure.spirit.id,
  );
  return agreed.length === 1 ? agreed : toAskAbout([...carriers, ...named]);
}

function toAskAbout(candidates: Candidate[]): Candidate[] {
  const ids = candidates.map(({ spirit }) => spirit.id);
  return candidates
    .filter(({ spirit }, place) => ids.indexOf(spirit.id) === place)
    .slice(0, MAX_CANDIDATES)
    .map((candidate) => ({
      ...candidate,
      confidence: Math.min(candidate.confidence, MAX_UNSURE_CONFIDENCE),
    }));
}

async function activeSpiritsById(
  db: Db,
  ids: string[],
): Promise<Map<string, SpiritSummary>> {
  const found = await withActiveSpirits(
    db,
    [...new Set(ids)].map((spiritId) => ({ spiritId })),
  );
  return new Map(found.map(({ spirit }) => [spirit.id, spirit]));
}

async function lookUpBarcodes(db: Db, barcodes: string[]): Promise<Lookup> {
  const rows = await db
    .selectFrom("barcodes")
    .innerJoin("spirits", "spirits.id", "barcodes.spiritId")
    .select(["barcode", "bottleMl", ...SPIRIT_SUMMARY_COLUMNS])
    .where("barcode", "=", sql<string>`ANY(${barcodes})`)
    .where("status", "=", "active")
    .orderBy("popularity", "desc")
    .execute();

  const carriers = new Map<string, Candidate[]>();
  const lookup: Lookup = (barcode) => carriers.get(barcode) ?? [];
  for (const { barcode, bottleMl, ...spirit } of rows)
    carriers.set(barcode, [
      ...lookup(barcode),
      { spirit, bottleMl, confidence: 1 },
    ]);
  return lookup;
}

async function lookUpNames(
  { db, matcher }: Services,
  names: string[],
): Promise<Lookup> {
  const distinct = [...new Set(names)];
  const matches = await matcher.matchNames(distinct);
  const matchesByName = new Map(
    distinct.map((name, place) => [name, matches[place]]),
  );
  const spirits = await activeSpiritsById(
    db,
    matches.flat().map(({ spiritId }) => spiritId),
  );

  return (name) =>
    (matchesByName.get(name) ?? []).flatMap(({ spiritId, confidence }) => {
      const spirit = spirits.get(spiritId);
      return spirit ? { spirit, confidence, bottleMl: null } : [];
    });
}
