export interface CatalogRevisionTables {
  /** One row. A trigger changes it whenever an active spirit's name or facts change. */
  catalogRevision: { revision: number };
}
