import { createSlice } from "@reduxjs/toolkit";

import { RECORDS } from "../../domain/records.js";
import { readFromStorage } from "./storageSlice.js";

const reminderSettingsSlice = createSlice({
  name: "reminderSettings",
  initialState: RECORDS.reminderSettings.defaults,
  reducers: {
    settingsChanged(state, { payload }) {
      Object.assign(state, payload);
    },
  },
  extraReducers: readFromStorage("reminderSettings"),
});

export const { settingsChanged } = reminderSettingsSlice.actions;
export default reminderSettingsSlice.reducer;
