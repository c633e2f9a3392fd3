import {
  createAction,
  createSlice,
  type PayloadAction,
} from "@reduxjs/toolkit";

type StorageStatus = "reading" | "unreadable" | "saved" | "unsaved";

const initialState: { status: StorageStatus } = { status: "reading" };

/** Carries the stored slices, which the root reducer puts in place. */
export const storedStateRead = createAction<object>("storage/stateRead");

export const storageSlice = createSlice({
  name: "storage",
  initialState,
  reducers: {
    storageStatusChanged(state, { payload }: PayloadAction<StorageStatus>) {
      state.status = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(storedStateRead, (state) => {
      state.status = "saved";
    });
  },
  selectors: { selectStorageStatus: ({ status }) => status },
});

export const { storageStatusChanged } = storageSlice.actions;
export const { selectStorageStatus } = storageSlice.selectors;
