import {
  buildCatalogIndex,
  type IndexedSpirit,
} from "../matching/catalog-index";

export type TestSpirit = string | (Partial<IndexedSpirit> & { name: string });

/** An index of whiskies, each with its name as its id. */
export function indexOf(spirits: TestSpirit[]) {
  return buildCatalogIndex(
    spirits
      .map((spirit) => (typeof spirit === "string" ? { name: spirit } : spirit))
      .map((spirit) => ({
        id: spirit.name,
        type: "whisky",
        style: null,
        producer: null,
        region: null,
        abvPct: null,
        ageYears: null,
        popularity: 0,
        ...spirit,
      })),
  );
}
