import { nextBirthday } from "./age.js";
import { addDays, dayNumber, dayOf, monthOf, yearOf } from "./calendar.js";
import { ascending } from "./sorting.js";
import { datePart, resolveWallTime } from "./zonedTime.js";

// iOS keeps no more than this many.
const MAX_PENDING = 64;

function kindsFor({ earlyOffsetDays }) {
  const always = [
    { kind: "dayOf", daysAhead: 0 },
    { kind: "dayBefore", daysAhead: 1 },
  ];
  return earlyOffsetDays > 1 ? [...always, { kind: "early", daysAhead: earlyOffsetDays }] : always;
}

const fireTime = (date, settings, clock) =>
  resolveWallTime(`${date}T${settings.timeOfDay}`, clock.zone);

/** The first date whose reminders are still to come. A clock change can push yesterday's past midnight. */
function firstOpenDate(settings, clock) {
  let date = addDays(datePart(clock.wallTime), -1);
  while (fireTime(date, settings, clock).instant <= clock.instant) date = addDays(date, 1);
  return date;
}

/** Each kind's first occurrence on or after `from` for each person, nearest first. */
function occurrencesFrom(from, people, settings) {
  if (!settings.enabled) return [];
  const wanted = people.filter((person) => person.remindersOn && !person.deletedAt);
  return kindsFor(settings)
    .flatMap(({ kind, daysAhead }) => {
      const earliest = addDays(from, daysAhead);
      return wanted.map((person) => {
        // The day of birth is not a birthday.
        const after = earliest > person.birthDate ? earliest : addDays(person.birthDate, 1);
        const { date, turning } = nextBirthday(person.birthDate, after);
        const fireDay = dayNumber(yearOf(date), monthOf(date), dayOf(date)) - daysAhead;
        return { person, kind, daysAhead, turning, birthday: date, fireDay };
      });
    })
    .sort(
      (a, b) =>
        a.fireDay - b.fireDay || a.daysAhead - b.daysAhead || ascending(a.person.id, b.person.id),
    );
}

const idOf = ({ person, kind }) => `${person.id}-${kind}`;
const fireDateOf = ({ birthday, daysAhead }) => addDays(birthday, -daysAhead);

const toReminder = (occurrence, settings, clock) => ({
  id: idOf(occurrence),
  personId: occurrence.person.id,
  kind: occurrence.kind,
  fireAt: fireTime(fireDateOf(occurrence), settings, clock).wallTime,
  name: occurrence.person.name,
  turning: occurrence.turning,
  daysAhead: occurrence.daysAhead,
});

/**
 * The nearest reminders after `clock` ({ instant, wallTime, zone }), and, if more were due than
 * fit, `setUntil`: the date of the last one.
 */
export function planReminders(people, settings, clock) {
  const all = occurrencesFrom(firstOpenDate(settings, clock), people, settings);
  const reminders = all.slice(0, MAX_PENDING).map((each) => toReminder(each, settings, clock));
  const setUntil = all.length > MAX_PENDING ? datePart(reminders.at(-1).fireAt) : null;
  return { reminders, setUntil };
}

/** Today's reminders that the system still holds after their time, and that are still wanted. */
export function overdueReminders(pending, people, settings, clock) {
  const today = datePart(clock.wallTime);
  const late = pending.filter(
    ({ fireAt }) => datePart(fireAt) === today && fireAt <= clock.wallTime,
  );
  if (late.length === 0 || firstOpenDate(settings, clock) <= today) return [];
  const lateIds = new Set(late.map(({ id }) => id));
  return occurrencesFrom(today, people, settings)
    .filter((each) => lateIds.has(idOf(each)) && fireDateOf(each) === today)
    .map((each) => toReminder(each, settings, clock));
}
