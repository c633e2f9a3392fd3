import { createSlice } from "@reduxjs/toolkit";

export const viewedSpiritsSlice = createSlice({
  name: "viewedSpirits",
  initialState: {},
  reducers: {},
});
