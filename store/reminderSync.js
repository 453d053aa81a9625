import { ascending } from "../domain/sorting.js";
import { applyPlan } from "../services/applyPlan.js";
import { gaveDefaults } from "../services/storage.js";
import { selectActivePeople, selectSettings } from "./selectors.js";
import { settingsChanged } from "./slices/reminderSettingsSlice.js";
import { syncFinished } from "./slices/sessionSlice.js";

const NOTHING_SCHEDULED = { pending: [], setUntil: null };

/** Syncing from stand-in defaults would cancel the real reminders. */
export const canSync = ({ storage: { loaded, problems } }) =>
  loaded && !gaveDefaults(problems.people) && !gaveDefaults(problems.reminderSettings);

export function createReminderSync({ dispatch, getState }, scheduler, enqueue) {
  let hasAsked = false;

  // Outside the queue, since the prompt stays open for as long as the user likes.
  async function askOnce(permission) {
    const { permissionAsked } = selectSettings(getState());
    // "undetermined" after asking means that the records came here from another phone.
    const isDue = !permissionAsked || permission === "undetermined";
    if (hasAsked || !isDue || selectActivePeople(getState()).length === 0) return;
    hasAsked = true;
    dispatch(settingsChanged({ permissionAsked: true }));
    await Promise.allSettled([scheduler.requestPermission()]);
    requestSync();
  }

  async function sync(isCurrent) {
    if (!canSync(getState())) return;
    const permission = await scheduler.getPermission();
    if (!isCurrent()) return;
    dispatch(settingsChanged({ permissionStatus: permission }));
    askOnce(permission);

    const setUntil = await applyPlan({
      scheduler,
      isCurrent,
      readRecords: () => (permission === "granted" ? getState() : { ...getState(), people: [] }),
      clear: () => scheduler.cancelAll(),
    });
    const pending = await scheduler.listPending();
    if (!isCurrent()) return;
    if (pending.length === 0) return dispatch(syncFinished(NOTHING_SCHEDULED));
    dispatch(
      syncFinished({
        pending: [...pending].sort((a, b) => ascending(a.fireAt, b.fireAt)),
        setUntil,
      }),
    );
  }

  const requestSync = () => enqueue(sync, () => dispatch(syncFinished(NOTHING_SCHEDULED)));
  return requestSync;
}
