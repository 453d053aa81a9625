import { createSyncQueue } from "../services/syncQueue.js";
import { enterForeground } from "../store/lifecycle.js";
import { LAUNCH_GRACE_MS } from "../store/listeners.js";
import { savePerson } from "../store/peopleActions.js";
import { createAppStore } from "../store/store.js";
import { storageEntries } from "./people.js";
import { phone } from "./phone.js";

/** Lets every promise run, and moves the clock on by `ms`. */
export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

export const setNow = (text) => jest.setSystemTime(new Date(text));

export const seed = (records) =>
  storageEntries(records).forEach((entry) => phone.storage.set(...entry));

export const newStore = (scheduler) => createAppStore(scheduler, createSyncQueue());

/** Starts the app without its screens. `run` dispatches an action and waits for what follows. */
export async function launch(scheduler) {
  const store = newStore(scheduler);
  async function run(action) {
    const result = store.dispatch(action);
    await settle();
    return result;
  }
  await run(enterForeground());
  await settle(LAUNCH_GRACE_MS);
  return {
    ...store,
    run,
    foreground: () => run(enterForeground()),
    save: ({ id, name, birthDate, photoPath, notes, remindersOn }) =>
      run(savePerson(id, { name, birthDate, photoPath, notes, remindersOn })),
  };
}
