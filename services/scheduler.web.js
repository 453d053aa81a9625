// The browser's ReminderScheduler. It can show a reminder only while the page is open.

import { datePart } from "../domain/zonedTime.js";
import { onEachMinute, readClock } from "./clock.js";
import { storageKey } from "./storage.js";

const PENDING_KEY = storageKey("pendingReminders");
const ASKED_KEY = storageKey("permissionRequestedBy");

const openListeners = new Set();

function readPending() {
  try {
    return [...JSON.parse(localStorage.getItem(PENDING_KEY) ?? "[]")];
  } catch {
    // The list is derived, and the next sync rebuilds it.
    return [];
  }
}

const writePending = (reminders) => localStorage.setItem(PENDING_KEY, JSON.stringify(reminders));
const pendingWithout = (id) => readPending().filter((reminder) => reminder.id !== id);

function show({ id, personId, title, body, fireAt }) {
  const notification = new Notification(title, { body, tag: `${id} ${fireAt}` });
  notification.onclick = () => {
    window.focus();
    notification.close();
    openListeners.forEach((listener) => listener(personId));
  };
}

/** Takes the reminders whose time has come off the list, and returns today's. */
function takeDue() {
  const { wallTime } = readClock();
  const pending = readPending();
  const due = pending.filter(({ fireAt }) => fireAt <= wallTime);
  if (due.length > 0) writePending(pending.filter((reminder) => !due.includes(reminder)));
  return due.filter(({ fireAt }) => datePart(fireAt) === datePart(wallTime));
}

function permission() {
  // Safari on an iPhone has no notifications in a tab.
  const status = window.Notification?.permission ?? "denied";
  if (status !== "default") return status;
  // A dismissed prompt leaves "default", and the app asks only once.
  return localStorage.getItem(ASKED_KEY) ? "denied" : "undetermined";
}

// What fell due while the page was closed is skipped.
takeDue();
onEachMinute(() => takeDue().forEach(show));

export const scheduler = {
  getPermission: async () => permission(),

  async requestPermission() {
    await window.Notification?.requestPermission();
    localStorage.setItem(ASKED_KEY, "browser");
    return permission();
  },

  cancelAll: async () => writePending([]),

  cancel: async (id) => writePending(pendingWithout(id)),

  schedule: async (reminder) => writePending([...pendingWithout(reminder.id), reminder]),

  deliverNow: async (reminder) => show(reminder),

  listPending: async () => readPending(),

  onOpened(callback) {
    openListeners.add(callback);
    return () => openListeners.delete(callback);
  },
};
