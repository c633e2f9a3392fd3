import type { Generated } from "kysely";
import type { InstantDefaultingToNow } from "./columns";

export interface CellarImportTables {
  cellarImports: {
    userId: string;
    id: string;
    fileName: string;
    addedCount: number;
    /** A hash of each added bottle's details, by its id. It shows whether the bottle has changed since. */
    fingerprints: Record<string, string>;
    /** The row outlives an undo, so that a late repeat revives nothing. */
    isUndone: Generated<boolean>;
    createdAt: InstantDefaultingToNow;
  };
}
