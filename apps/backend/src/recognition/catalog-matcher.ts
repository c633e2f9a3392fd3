import type { Db } from "@/schema/tables";
import type { TextLine } from "./label-reading";
import {
  buildCatalogIndex,
  type CatalogIndex,
  type IndexedSpirit,
} from "./matching/catalog-index";
import { mapInTurns } from "./matching/map-in-turns";
import { matchLabel } from "./matching/match-label";
import { matchName } from "./matching/match-name";

export interface SpiritMatch {
  spiritId: string;
  confidence: number;
}

export interface CatalogMatcher {
  /** At most five active spirits that the label could belong to, best first. */
  matchLabel(lines: TextLine[]): Promise<SpiritMatch[]>;
  /** For each typed name, at most five active spirits, best first. */
  matchNames(names: string[]): Promise<SpiritMatch[][]>;
}

/** Matches against an index in memory, which it builds again when the catalog has changed. */
export function createCatalogMatcher(db: Db): CatalogMatcher {
  let latest: { revision: number; index: Promise<CatalogIndex> } | undefined;

  async function currentIndex(): Promise<CatalogIndex> {
    const { revision } = await db
      .selectFrom("catalogRevision")
      .select("revision")
      .executeTakeFirstOrThrow();
    if (latest?.revision !== revision)
      latest = { revision, index: activeSpirits(db).then(buildCatalogIndex) };
    try {
      return await latest.index;
    } catch (error) {
      latest = undefined;
      throw error;
    }
  }

  return {
    async matchLabel(lines) {
      return matchLabel(await currentIndex(), lines);
    },
    async matchNames(names) {
      const index = await currentIndex();
      return mapInTurns(names, (name) => matchName(index, name));
    },
  };
}

/** The best known first. */
export function activeSpirits(db: Db): Promise<IndexedSpirit[]> {
  return db
    .selectFrom("spirits")
    .select([
      "id",
      "name",
      "type",
      "style",
      "producer",
      "region",
      "abvPct",
      "ageYears",
      "popularity",
    ])
    .where("status", "=", "active")
    .orderBy("popularity", "desc")
    .orderBy("searchText")
    .execute();
}
