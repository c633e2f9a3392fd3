import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

interface Settings {
  unit: "ml" | "oz";
  reducedMotion: boolean;
}

const initialState: Settings = { unit: "ml", reducedMotion: false };

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    settingsChanged: (
      state,
      { payload }: PayloadAction<Partial<Settings>>,
    ) => ({ ...state, ...payload }),
  },
  selectors: {
    selectUnit: ({ unit }) => unit,
    selectReducedMotion: ({ reducedMotion }) => reducedMotion,
  },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectUnit, selectReducedMotion } = settingsSlice.selectors;
