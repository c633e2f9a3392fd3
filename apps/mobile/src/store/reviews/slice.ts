import type { List } from "@copita/validators/page";
import type { OwnReview } from "@copita/validators/review";
import type { SpiritSummary } from "@copita/validators/spirit";
import {
  createAction,
  createSlice,
  isAnyOf,
  original,
  type PayloadAction,
  type UnknownAction,
} from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import type { LocalFile } from "@/lib/device/files";
import { writeAccepted, writeRefused } from "@/store/offline-queue/slice";
import type { ReviewContent } from "./content";

export interface WrittenReview {
  spirit: SpiritSummary;
  content: ReviewContent;
  updatedAt: string;
}

interface ReviewsState {
  /** What the server has confirmed. Null until it has first been read. */
  confirmed: OwnReview[] | null;
  /** By the spirit's id. They never leave the phone. */
  drafts: Record<string, WrittenReview>;
  /** Every photo that was copied to the app's storage and is still there. */
  keptPhotos: LocalFile[];
}

const initialState: ReviewsState = {
  confirmed: null,
  drafts: {},
  keptPhotos: [],
};

// The changes that queued writes carry.
export const reviewPosted = createAction<WrittenReview>("reviews/posted");
export const reviewDeleted = createAction<{ spiritId: string }>(
  "reviews/deleted",
);

export function isReviewWriteAccepted(action: UnknownAction): boolean {
  return (
    writeAccepted.match(action) &&
    isAnyOf(reviewPosted, reviewDeleted)(action.payload.write.change)
  );
}

export const reviewsSlice = createSlice({
  name: "reviews",
  initialState,
  reducers: {
    ownReviewsLoaded(state, { payload }: PayloadAction<List<OwnReview>>) {
      state.confirmed = copyWithStructuralSharing(
        original(state)?.confirmed,
        payload.items,
      );
    },
    draftSaved(state, { payload }: PayloadAction<WrittenReview>) {
      state.drafts[payload.spirit.id] = payload;
    },
    draftDiscarded(state, { payload }: PayloadAction<{ spiritId: string }>) {
      delete state.drafts[payload.spiritId];
    },
    photoKept(state, { payload }: PayloadAction<LocalFile>) {
      state.keptPhotos.push(payload);
    },
    photoDiscarded(state, { payload }: PayloadAction<LocalFile>) {
      state.keptPhotos = state.keptPhotos.filter(
        ({ uri }) => uri !== payload.uri,
      );
    },
  },
  extraReducers: (builder) => {
    builder.addCase(writeAccepted, (state, { payload: { write, reply } }) => {
      if (reviewDeleted.match(write.change))
        state.confirmed = confirmedExcept(state, write.change.payload.spiritId);

      if (reviewPosted.match(write.change)) {
        // The queue cannot know what answers each feature's writes.
        const review = reply as OwnReview;
        state.confirmed = [review, ...confirmedExcept(state, review.spiritId)];
      }
    });
    // A refused review becomes a draft again, unless the member has begun a newer one.
    builder.addCase(writeRefused, (state, { payload: { write } }) => {
      if (reviewPosted.match(write.change))
        state.drafts[write.change.payload.spirit.id] ??= write.change.payload;
    });
  },
  selectors: {
    selectConfirmedReviews: ({ confirmed }) => confirmed,
    selectDraftsBySpirit: ({ drafts }) => drafts,
    selectDraft: ({ drafts }, spiritId: string) => drafts[spiritId],
  },
});

export const {
  ownReviewsLoaded,
  draftSaved,
  draftDiscarded,
  photoKept,
  photoDiscarded,
} = reviewsSlice.actions;
export const { selectConfirmedReviews, selectDraftsBySpirit, selectDraft } =
  reviewsSlice.selectors;

function confirmedExcept(
  { confirmed }: ReviewsState,
  spiritId: string,
): OwnReview[] {
  return confirmed?.filter((review) => review.spiritId !== spiritId) ?? [];
}
