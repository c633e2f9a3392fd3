export interface SearchTables {
  catalogWords: { word: string };
}
