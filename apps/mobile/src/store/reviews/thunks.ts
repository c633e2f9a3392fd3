import type { ReviewPost } from "@copita/validators/review";
import type { SpiritSummary } from "@copita/validators/spirit";
import { readActivityPosition } from "@/store/nearby/activity-position";
import { loadBetweenWrites, queueWrite } from "@/store/offline-queue/thunks";
import type { AppThunk } from "@/store/types";
import type { ReviewContent } from "./content";
import {
  draftDiscarded,
  draftSaved,
  ownReviewsLoaded,
  reviewDeleted,
  reviewPosted,
  type WrittenReview,
} from "./slice";

export function refreshOwnReviews(): AppThunk {
  return loadBetweenWrites("/me/reviews", ownReviewsLoaded);
}

export function saveDraft(
  spirit: SpiritSummary,
  content: ReviewContent,
): AppThunk {
  return async (dispatch) => {
    dispatch(draftSaved(writtenNow(spirit, content)));
  };
}

export function postReview(
  spirit: SpiritSummary,
  content: ReviewContent,
): AppThunk {
  return async (dispatch) => {
    const { photo, ...tasting } = content;
    const position = await dispatch(readActivityPosition());
    const body: ReviewPost = {
      ...tasting,
      ...position,
      spiritId: spirit.id,
      photoUrl: photo.url,
    };

    await dispatch(
      queueWrite({
        label: `Post your review of ${spirit.name}`,
        request: { method: "POST", url: "/reviews", body },
        photo: photo.file,
        change: reviewPosted(writtenNow(spirit, content)),
      }),
    );
    dispatch(draftDiscarded({ spiritId: spirit.id }));
  };
}

export function deleteReview({ id: spiritId, name }: SpiritSummary): AppThunk {
  return async (dispatch) => {
    await dispatch(
      queueWrite({
        label: `Delete your review of ${name}`,
        request: { method: "DELETE", url: `/spirits/${spiritId}/review` },
        change: reviewDeleted({ spiritId }),
      }),
    );
    dispatch(draftDiscarded({ spiritId }));
  };
}

function writtenNow(
  spirit: SpiritSummary,
  content: ReviewContent,
): WrittenReview {
  return { spirit, content, updatedAt: new Date().toISOString() };
}
