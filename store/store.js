import { configureStore, createListenerMiddleware } from "@reduxjs/toolkit";

import { startListeners } from "./listeners.js";
import { createPersistence } from "./persistence.js";
import { createReminderSync } from "./reminderSync.js";
import device from "./slices/deviceSlice.js";
import listPrefs from "./slices/listPrefsSlice.js";
import people from "./slices/peopleSlice.js";
import reminderSettings from "./slices/reminderSettingsSlice.js";
import session from "./slices/sessionSlice.js";
import storage from "./slices/storageSlice.js";

export function createAppStore(scheduler, enqueueSync) {
  const listeners = createListenerMiddleware();
  const effects = {};
  const store = configureStore({
    reducer: { people, reminderSettings, listPrefs, storage, device, session },
    devTools: false,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: effects },
        // These development checks walk every person on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
  effects.persistence = createPersistence(store);
  effects.requestSync = createReminderSync(store, scheduler, enqueueSync);
  startListeners(listeners.startListening, effects);
  return store;
}
