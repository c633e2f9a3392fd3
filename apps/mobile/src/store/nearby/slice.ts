import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { City } from "@/lib/nearby/cities";

interface NearbyState {
  /** Whether scans and reviews carry a position. */
  isActivityCounted: boolean;
  /** The last city picked, offered first the next time. */
  lastCity: City | null;
}

const initialState: NearbyState = { isActivityCounted: false, lastCity: null };

export const nearbySlice = createSlice({
  name: "nearby",
  initialState,
  reducers: {
    countingStarted(state) {
      state.isActivityCounted = true;
    },
    countingStopped(state) {
      state.isActivityCounted = false;
    },
    cityPicked(state, { payload }: PayloadAction<City>) {
      state.lastCity = payload;
    },
  },
  selectors: {
    selectIsActivityCounted: ({ isActivityCounted }) => isActivityCounted,
    selectLastCity: ({ lastCity }) => lastCity,
  },
});

export const { countingStarted, countingStopped, cityPicked } =
  nearbySlice.actions;
export const { selectIsActivityCounted, selectLastCity } =
  nearbySlice.selectors;
