import { switchLanguage } from "../i18n/index.js";
import { RECORD_NAMES } from "./persistence.js";
import { canSync } from "./reminderSync.js";
import { selectClock, selectLanguage } from "./selectors.js";
import { deviceRead } from "./slices/deviceSlice.js";
import { personSaved } from "./slices/peopleSlice.js";

// Long enough for the system to deliver a reminder before the sync replaces it.
const DELIVERY_GRACE_MS = 5000;
// At launch the list is drawn first. Meanwhile the last sync's reminders still stand.
export const LAUNCH_GRACE_MS = 250;

const whenChanged =
  (...selectors) =>
  (_action, state, previous) =>
    selectors.some((select) => select(state) !== select(previous));

const PLAN_INPUTS = [
  canSync,
  (state) => state.people,
  (state) => state.reminderSettings.enabled,
  (state) => state.reminderSettings.timeOfDay,
  (state) => state.reminderSettings.earlyOffsetDays,
  (state) => selectClock(state).zone,
  selectLanguage,
];

/** Everything that follows from a change of state: language, saving and reminders. */
export function startListeners(listen, { persistence, requestSync }) {
  listen({
    predicate: whenChanged(selectLanguage),
    effect: (_action, { getState }) => switchLanguage(selectLanguage(getState())),
  });

  listen({
    predicate: whenChanged(...RECORD_NAMES.map((name) => (state) => state[name])),
    effect: persistence.save,
  });

  listen({
    predicate: whenChanged(...PLAN_INPUTS),
    async effect(_action, { getOriginalState, delay }) {
      if (!getOriginalState().storage.loaded) await delay(LAUNCH_GRACE_MS);
      requestSync();
    },
  });

  // Corrupt settings hold back the sync, and someone who saves a person expects reminders.
  listen({
    actionCreator: personSaved,
    effect(_action, { getState }) {
      if (getState().storage.problems.reminderSettings === "corrupt") {
        persistence.rewrite("reminderSettings");
      }
    },
  });

  // A reminder that fires while the app is open frees its place for next year's.
  listen({
    actionCreator: deviceRead,
    async effect(_action, { getState, delay }) {
      const state = getState();
      if (!(state.session.pending[0]?.fireAt <= selectClock(state).wallTime)) return;
      await delay(DELIVERY_GRACE_MS);
      requestSync();
    },
  });
}
