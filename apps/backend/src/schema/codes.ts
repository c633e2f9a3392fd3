import type { CodeKind } from "@copita/validators/code";
import type { Generated } from "kysely";
import type { Instant, InstantDefaultingToNow } from "./columns";

export interface CodeTables {
  tradeShows: {
    id: Generated<string>;
    name: string;
    city: string;
    startDate: string;
  };
  codes: {
    id: Generated<string>;
    code: string;
    kind: CodeKind;
    offer: string;
    tradeShowId: string | null;
    expiresAt: Instant;
    maxUses: number;
    uses: Generated<number>;
    createdAt: InstantDefaultingToNow;
  };
  redemptions: {
    userId: string;
    code: string;
    redeemedAt: InstantDefaultingToNow;
  };
  userTradeShows: { userId: string; tradeShowId: string };
}
