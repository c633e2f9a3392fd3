export interface CatalogSourceTables {
  openFoodFacts: { barcode: string; name: string; bottleMl: number | null };
}
