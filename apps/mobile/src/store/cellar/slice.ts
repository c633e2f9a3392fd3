import type { CellarItem } from "@copita/validators/cellar";
import type { List } from "@copita/validators/page";
import { createSlice, original, type PayloadAction } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";
import type { Failure } from "@/lib/api/failure";
import { writeAccepted } from "@/store/offline-queue/slice";
import { bottleDeleted, isCellarChange } from "./changes";

interface CellarState {
  /** The bottles by id, as the server last told them. Waiting changes are not in here. */
  confirmed: Record<string, CellarItem>;
  isLoaded: boolean;
  /** Why the first read failed. After that, a failed read leaves what we have on screen. */
  failure: Failure | null;
}

const initialState: CellarState = {
  confirmed: {},
  isLoaded: false,
  failure: null,
};

export const cellarSlice = createSlice({
  name: "cellar",
  initialState,
  reducers: {
    // Unchanged bottles keep their identity, so that their rows do not render again.
    cellarLoaded: (
      state,
      { payload }: PayloadAction<List<CellarItem>>,
    ): CellarState =>
      copyWithStructuralSharing(original(state), {
        confirmed: Object.fromEntries(
          payload.items.map((item) => [item.id, item]),
        ),
        isLoaded: true,
        failure: null,
      }),
    cellarLoadFailed(state, { payload }: PayloadAction<Failure>) {
      if (!state.isLoaded) state.failure = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(writeAccepted, ({ confirmed }, { payload }) => {
      const { change } = payload.write;
      if (bottleDeleted.match(change)) {
        delete confirmed[change.payload.id];
      } else if (isCellarChange(change)) {
        // The queue carries every feature's writes, so it cannot know what answers ours.
        const item = payload.reply as CellarItem;
        confirmed[item.id] = item;
      }
    });
  },
  selectors: {
    selectConfirmedItems: ({ confirmed }) => confirmed,
    selectIsCellarLoaded: ({ isLoaded }) => isLoaded,
    selectCellarFailure: ({ failure }) => failure,
  },
});

export const { cellarLoaded, cellarLoadFailed } = cellarSlice.actions;
export const {
  selectConfirmedItems,
  selectIsCellarLoaded,
  selectCellarFailure,
} = cellarSlice.selectors;
