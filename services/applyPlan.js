import { overdueReminders, planReminders } from "../domain/reminderPlan.js";
import { i18n } from "../i18n/index.js";
import { reminderText } from "../i18n/phrases.js";
import { readClock } from "./clock.js";

function worded(planned, asksToOpen = false) {
  const { id, personId, kind, fireAt } = planned;
  const { title, body } = reminderText(i18n.t, planned);
  const secondLine = asksToOpen ? `\n${i18n.t("notification.openApp")}` : "";
  return { id, personId, kind, fireAt, title, body: body + secondLine };
}

/**
 * Brings the scheduler in line with the records, and returns the plan's `setUntil`.
 * `clear(staleIds)` makes room first. One reminder that fails does not stop the others.
 */
export async function applyPlan({ scheduler, readRecords, clear, isCurrent }) {
  const held = await scheduler.listPending();
  if (!isCurrent()) return null;

  const { people, reminderSettings } = readRecords();
  const clock = readClock();
  const { reminders, setUntil } = planReminders(people, reminderSettings, clock);
  // Android can be an hour late with an alarm. Replacing that one would lose the reminder.
  const overdue = overdueReminders(held, people, reminderSettings, clock);

  const planned = new Set(reminders.map(({ id }) => id));
  await clear(held.map(({ id }) => id).filter((id) => !planned.has(id)));
  await Promise.allSettled(overdue.map((reminder) => scheduler.deliverNow(worded(reminder))));
  if (!isCurrent()) return null;

  const last = setUntil && reminders.at(-1);
  await Promise.allSettled(
    reminders.map((each) => scheduler.schedule(worded(each, each === last))),
  );
  return setUntil;
}
