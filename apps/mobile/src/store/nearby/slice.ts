import { createSlice } from "@reduxjs/toolkit";

export const nearbySlice = createSlice({
  name: "nearby",
  initialState: {},
  reducers: {},
});
