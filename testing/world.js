// A user with a phone. It keeps its own account of what the user did, apart from the app's.

import "../services/backgroundRenewal.js";

import { scheduler } from "../services/scheduler.js";
import { STALL_MS } from "../services/syncQueue.js";
import { deletePeople, restorePerson, switchReminders } from "../store/peopleActions.js";
import { settingsChanged } from "../store/slices/reminderSettingsSlice.js";
import { dueBetween } from "./dueReminders.js";
import { launch, seed, settle } from "./launch.js";
import { deliverDue, instantOf } from "./notificationCenter.js";
import { phone } from "./phone.js";

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const textOf = ({ title, body }) => `${title}: ${body.split("\n")[0]}`;
const line = (instant, text) => `${new Date(instant).toISOString()} ${text}`;

export async function createWorld(relatives) {
  const people = new Map(relatives.map((person) => [person.id, person]));
  let settings = { enabled: true, timeOfDay: "09:00", earlyOffsetDays: 3 };
  let deliveredCount = 0;
  seed({ people: relatives, reminderSettings: settings });
  let app = await launch(scheduler);

  const update = (id, changes) => people.set(id, { ...people.get(id), ...changes });
  const snapshot = () => ({ people: [...people.values()], settings, zone: phone.zone });

  return {
    snapshot,
    deliveredCount: () => deliveredCount,
    active: () => [...people.values()].filter((person) => !person.deletedAt),
    restorable: () =>
      [...people.values()].filter(({ deletedAt }) => Date.now() - deletedAt < 29 * DAY_MS),

    open: () => app.foreground(),
    async restart() {
      app = await launch(scheduler);
    },
    save(person) {
      update(person.id, person);
      return app.save({ photoPath: null, notes: "", ...person });
    },
    switchReminders({ id }, remindersOn) {
      update(id, { remindersOn });
      return app.run(switchReminders(id, remindersOn));
    },
    remove({ id }) {
      update(id, { deletedAt: Date.now() });
      return app.run(deletePeople([id]));
    },
    restore(person) {
      update(person.id, { deletedAt: null });
      return app.run(restorePerson(person));
    },
    changeSettings(changes) {
      settings = { ...settings, ...changes };
      return app.run(settingsChanged(changes));
    },
    /** The user opens the app on arrival. */
    travel(zone) {
      phone.zone = zone;
      return app.foreground();
    },

    /** Lets time pass. Gives what the phone showed and what was due, each with its instant. */
    async pass(hours) {
      const from = Date.now();
      const to = from + hours * HOUR_MS + 4 * STALL_MS;
      // Stalled syncs give up their turns.
      if (jest.getTimerCount() > 0) await settle(4 * STALL_MS);
      jest.clearAllTimers();
      jest.setSystemTime(to);

      const requests = [...phone.requests.values()];
      deliverDue();
      const times = new Map(requests.map((request) => [request.identifier, instantOf(request)]));
      const shown = phone.delivered.splice(0);
      deliveredCount += shown.length;
      return {
        texts: shown.map(textOf),
        delivered: shown.map((each) => line(times.get(each.identifier), textOf(each))).sort(),
        due: dueBetween(snapshot(), from, to)
          .map(({ instant, text }) => line(instant, text))
          .sort(),
      };
    },

    takeDelivered: () => phone.delivered.splice(0).map(textOf),

    /** The texts that a state calls for within a few days of now. */
    textsAround: (state) =>
      dueBetween(state, Date.now() - 4 * DAY_MS, Date.now() + DAY_MS).map(({ text }) => text),

    pendingTimes: () => [...phone.requests.values()].map(instantOf).sort(),

    plannedTimes() {
      const firsts = new Map();
      for (const { key, instant } of dueBetween(
        snapshot(),
        Date.now(),
        Date.now() + 368 * DAY_MS,
      )) {
        if (!firsts.has(key)) firsts.set(key, instant);
      }
      return [...firsts.values()].slice(0, 64);
    },
  };
}
