import type { Aroma } from "@copita/validators/aroma";
import type { Generated } from "kysely";
import type { Instant, InstantDefaultingToNow } from "./columns";

export interface ReviewTables {
  reviews: {
    id: Generated<string>;
    userId: string | null;
    spiritId: string;
    rating: number;
    aroma: Aroma | null;
    nose: Generated<string>;
    palate: Generated<string>;
    finish: Generated<string>;
    photoUrl: string | null;
    reportCount: Generated<number>;
    state: Generated<"visible" | "hidden" | "deleted">;
    createdAt: InstantDefaultingToNow;
    updatedAt: InstantDefaultingToNow;
  };
  reports: {
    id: Generated<string>;
    reporterId: string | null;
    reviewId: string | null;
    memberId: string | null;
    reason: string;
    createdAt: InstantDefaultingToNow;
    closedAt: Instant | null;
  };
}
