import type { Generated } from "kysely";
import type { InstantDefaultingToNow } from "./columns";

export interface ScanTables {
  scanEvents: {
    id: Generated<string>;
    userId: string;
    spiritId: string | null;
    mode: "label" | "barcode";
    confidence: number | null;
    createdAt: InstantDefaultingToNow;
  };
  suggestions: {
    id: Generated<string>;
    userId: string;
    kind: "spirit" | "barcode";
    spiritId: string;
    barcode: string | null;
    photoUrl: string | null;
    state: Generated<"pending" | "approved" | "twin" | "rejected">;
    rejectionReason: string | null;
    createdAt: InstantDefaultingToNow;
  };
}
