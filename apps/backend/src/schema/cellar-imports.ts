import type { InstantDefaultingToNow } from "./columns";

export interface CellarImportTables {
  cellarImports: {
    id: string;
    userId: string;
    cellarItemIds: string[];
    createdAt: InstantDefaultingToNow;
  };
}
