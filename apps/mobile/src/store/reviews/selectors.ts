import type { OwnReview } from "@copita/validators/review";
import { createSelector } from "@reduxjs/toolkit";
import { selectWaitingWrites } from "@/store/offline-queue/slice";
import type { RootState } from "@/store/root-reducer";
import { contentOf } from "./content";
import {
  reviewDeleted,
  reviewPosted,
  selectConfirmedReviews,
  selectDraft,
  selectDraftsBySpirit,
  type WrittenReview,
} from "./slice";

export interface MyReview extends WrittenReview {
  status: "draft" | "waiting" | "posted" | "reported" | "removed";
}

/** The member's reviews as they will be once the queue has emptied, newest first. */
export const selectMyReviews = createSelector(
  [selectConfirmedReviews, selectWaitingWrites],
  (confirmed, waiting): MyReview[] => {
    const bySpirit = new Map(
      confirmed?.map((review) => [review.spiritId, toMyReview(review)]),
    );
    for (const { change } of waiting) {
      if (reviewPosted.match(change))
        bySpirit.set(change.payload.spirit.id, {
          ...change.payload,
          status: "waiting",
        });
      if (reviewDeleted.match(change)) bySpirit.delete(change.payload.spiritId);
    }
    return [...bySpirit.values()].sort(newestFirst);
  },
);

export const selectDrafts = createSelector(
  [selectDraftsBySpirit],
  (drafts): MyReview[] =>
    Object.values(drafts)
      .sort(newestFirst)
      .map((draft) => ({ ...draft, status: "draft" })),
);

export function selectMyReview(
  state: RootState,
  spiritId: string,
): MyReview | undefined {
  return selectMyReviews(state).find(({ spirit }) => spirit.id === spiritId);
}

/** A draft, or else the review that was posted. */
export function selectLatestWriting(
  state: RootState,
  spiritId: string,
): WrittenReview | undefined {
  return selectDraft(state, spiritId) ?? selectMyReview(state, spiritId);
}

function toMyReview(review: OwnReview): MyReview {
  const { spirit, updatedAt } = review;
  return {
    spirit,
    updatedAt,
    content: contentOf(review),
    status: statusOf(review),
  };
}

function statusOf({ state, hiddenBy }: OwnReview): MyReview["status"] {
  if (state === "visible") return "posted";
  return hiddenBy === "moderator" ? "removed" : "reported";
}

function newestFirst(left: WrittenReview, right: WrittenReview): number {
  return Date.parse(right.updatedAt) - Date.parse(left.updatedAt);
}
