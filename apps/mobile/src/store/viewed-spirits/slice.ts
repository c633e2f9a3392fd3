import type { SpiritSummary } from "@copita/validators/spirit";
import type { SpiritPage } from "@copita/validators/spirit-page";
import { createSlice } from "@reduxjs/toolkit";
import { NOT_FOUND } from "@/lib/api/failure";
import { spiritPageApi } from "@/lib/api/spirit-page";

export const MOST_PAGES_KEPT = 100;

interface ViewedSpiritsState {
  /** The most recently viewed first. */
  pages: SpiritPage[];
}

const initialState: ViewedSpiritsState = { pages: [] };
const { matchFulfilled, matchRejected } = spiritPageApi.endpoints.spiritPage;

export const viewedSpiritsSlice = createSlice({
  name: "viewedSpirits",
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(matchFulfilled, (state, { payload: page, meta }) => {
      // The two ids differ when the spirit that was asked for has been merged.
      const others = state.pages.filter(
        ({ id }) => id !== page.id && id !== meta.arg.originalArgs,
      );
      state.pages = [page, ...others].slice(0, MOST_PAGES_KEPT);
    });
    builder.addMatcher(matchRejected, (state, { payload: failure, meta }) => {
      if (failure?.status !== NOT_FOUND) return;
      state.pages = state.pages.filter(
        ({ id }) => id !== meta.arg.originalArgs,
      );
    });
  },
  selectors: {
    selectViewedSpirits: ({ pages }): SpiritSummary[] => pages,
    selectViewedPage: ({ pages }, spiritId: string) =>
      pages.find(({ id }) => id === spiritId),
  },
});

export const { selectViewedSpirits, selectViewedPage } =
  viewedSpiritsSlice.selectors;
