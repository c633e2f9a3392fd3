export interface CatalogRevisionTables {
  catalogRevision: { revision: number };
}
