import type { Aroma } from "@copita/validators/aroma";
import type { ReportReason } from "@copita/validators/report";
import type { OwnReview } from "@copita/validators/review";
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
    /** The reports that no moderator has decided yet. */
    reportCount: Generated<number>;
    state: Generated<OwnReview["state"]>;
    hiddenBy: OwnReview["hiddenBy"];
    createdAt: InstantDefaultingToNow;
    updatedAt: InstantDefaultingToNow;
  };
  reports: {
    id: Generated<string>;
    reporterId: string | null;
    reviewId: string | null;
    memberId: string | null;
    reason: ReportReason;
    createdAt: InstantDefaultingToNow;
    closedAt: Instant | null;
  };
}
