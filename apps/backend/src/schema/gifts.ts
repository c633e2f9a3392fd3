import type { GiftState } from "@copita/validators/gift";
import type { Generated } from "kysely";
import type { InstantDefaultingToNow } from "./columns";

export interface GiftTables {
  gifts: {
    id: Generated<string>;
    fromUserId: string | null;
    toUserId: string | null;
    spiritId: string;
    sourceCellarItemId: string | null;
    message: string | null;
    state: Generated<GiftState>;
    createdAt: InstantDefaultingToNow;
  };
}
