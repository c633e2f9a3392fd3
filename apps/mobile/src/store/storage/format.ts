import { createSlice } from "@reduxjs/toolkit";

/** Stored with the rest, so that a later release can tell what it has to migrate. */
export const formatSlice = createSlice({
  name: "format",
  initialState: { version: 1 },
  reducers: {},
});
