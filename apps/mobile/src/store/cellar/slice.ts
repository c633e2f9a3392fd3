import { createSlice } from "@reduxjs/toolkit";

export const cellarSlice = createSlice({
  name: "cellar",
  initialState: {},
  reducers: {},
});
