import { createSlice } from "@reduxjs/toolkit";

export const cocktailsSlice = createSlice({
  name: "cocktails",
  initialState: {},
  reducers: {},
});
