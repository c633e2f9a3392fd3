import type { CellarItem } from "@copita/validators/cellar";
import type { Generated } from "kysely";
import type { Instant, InstantDefaultingToNow } from "./columns";

export interface CellarTables {
  cellarItems: {
    id: Generated<string>;
    userId: string;
    spiritId: string;
    list: CellarItem["list"];
    bottleMl: number;
    remainingMl: number;
    state: Generated<CellarItem["state"]>;
    pourMl: Generated<number>;
    source: Generated<CellarItem["source"]>;
    giftId: string | null;
    price: number | null;
    purchaseDate: string | null;
    shelf: string | null;
    note: string | null;
    addedAt: InstantDefaultingToNow;
  };
  pours: {
    id: string;
    cellarItemId: string;
    ml: number;
    pouredAt: InstantDefaultingToNow;
    undoneAt: Instant | null;
  };
  cellarWrites: { userId: string; id: string };
}
