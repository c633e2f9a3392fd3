// A `spiritId` in these tables may since have been merged into another spirit.
export interface CatalogSourceTables {
  spiritListings: { key: string; spiritId: string };
  importedSpirits: { spiritId: string };
  /** Each starter bottle's own name, and the others that lists give it. */
  starterNames: { name: string; spiritId: string };
  /** At most one row: a hash of the files that were imported last. */
  catalogImports: { fingerprint: string };
  looseBarcodes: { barcode: string; name: string; bottleMl: number | null };
  openFoodFacts: { barcode: string; name: string; bottleMl: number | null };
}
