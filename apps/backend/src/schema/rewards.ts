import type { LxrReason } from "@copita/common/lxr";
import type { Generated } from "kysely";
import type { InstantDefaultingToNow } from "./columns";

/** What a badge counts in a member's records. */
export type BadgeMeasure =
  | "spiritsScanned"
  | "reviews"
  | "aromaProfiles"
  | "countriesReviewed"
  | "typesReviewed"
  | "bottles"
  | "giftsAccepted"
  | "suggestionsApproved";

export interface RewardTables {
  lxrEvents: {
    id: Generated<string>;
    userId: string;
    reason: LxrReason;
    sourceId: string;
    points: number;
    createdAt: InstantDefaultingToNow;
  };
  badges: {
    code: string;
    title: string;
    rule: string;
    measure: BadgeMeasure;
    goal: number;
  };
  userBadges: {
    userId: string;
    badgeCode: string;
    earnedAt: InstantDefaultingToNow;
  };
}
