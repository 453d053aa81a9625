import { createSlice } from "@reduxjs/toolkit";

import { personSaved } from "./peopleSlice.js";

// What is shown but never stored.
const sessionSlice = createSlice({
  name: "session",
  initialState: { searchText: "", notice: null, pending: [], setUntil: null },
  reducers: {
    searchChanged(state, { payload }) {
      state.searchText = payload;
    },
    noticeRaised(state, { payload }) {
      state.notice = payload;
    },
    noticeExpired(state) {
      state.notice = null;
    },
    syncFinished(state, { payload }) {
      state.pending = payload.pending;
      state.setUntil = payload.setUntil;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(personSaved, (state) => {
      state.searchText = "";
    }),
});

export const { searchChanged, noticeRaised, noticeExpired, syncFinished } = sessionSlice.actions;
export default sessionSlice.reducer;
