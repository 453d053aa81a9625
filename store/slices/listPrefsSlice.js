import { createSlice } from "@reduxjs/toolkit";

import { RECORDS } from "../../domain/records.js";
import { peopleArranged } from "./peopleSlice.js";
import { readFromStorage } from "./storageSlice.js";

const listPrefsSlice = createSlice({
  name: "listPrefs",
  initialState: RECORDS.listPrefs.defaults,
  reducers: {
    sortChosen(state, { payload }) {
      state.sortMode = payload;
    },
  },
  extraReducers: (builder) =>
    readFromStorage("listPrefs")(builder).addCase(peopleArranged, (state) => {
      state.sortMode = "manual";
    }),
});

export const { sortChosen } = listPrefsSlice.actions;
export default listPrefsSlice.reducer;
