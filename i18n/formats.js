import { noonUtc, timeInUtc } from "../domain/calendar.js";

const SAMPLE_DIGITS = { year: "2033", month: "11", day: "22" };
const SAMPLE_DATE = noonUtc("2033-11-22");

// Formats are slow to build on Hermes, so each is built on first use and kept.
function once(build) {
  let value;
  return () => (value ??= build());
}

// Dates are shown as written, in the Gregorian calendar, whatever the phone's zone and calendar.
function dateTimeFormat(tag, options) {
  const fixed = { timeZone: "UTC", calendar: "gregory", numberingSystem: "latn" };
  const formatter = once(() => new Intl.DateTimeFormat(tag, { ...fixed, ...options }));
  return (date) => formatter().format(date);
}

/** The order in which a locale writes "year", "month" and "day". */
export function dateOrderOf(tag) {
  const numeric = { year: "numeric", month: "numeric", day: "numeric" };
  const sample = dateTimeFormat(tag, numeric)(SAMPLE_DATE);
  const position = (part) => sample.indexOf(SAMPLE_DIGITS[part]);
  return Object.keys(SAMPLE_DIGITS).sort((a, b) => position(a) - position(b));
}

function buildFormats(tag, uses24HourClock) {
  const forDates = (options) => {
    const format = dateTimeFormat(tag, options);
    return (date) => format(noonUtc(date));
  };
  const longDate = { year: "numeric", month: "long", day: "numeric" };
  const hourCycle = uses24HourClock === null ? undefined : uses24HourClock ? "h23" : "h12";
  const clockTime = dateTimeFormat(tag, { hour: "numeric", minute: "2-digit", hourCycle });
  const monthName = dateTimeFormat(tag, { month: "long" });
  const collator = once(() => new Intl.Collator(tag, { numeric: true }));
  const dateStyle = once(() => ({
    order: dateOrderOf(tag),
    monthNames: Array.from({ length: 12 }, (_, month) => monthName(Date.UTC(2033, month, 15))),
  }));

  return {
    date: forDates(longDate),
    dateWithWeekday: forDates({ ...longDate, weekday: "long" }),
    monthAndYear: forDates({ year: "numeric", month: "long" }),
    time: (time) => clockTime(timeInUtc(time)),
    compareNames: (a, b) => collator().compare(a, b),
    get dateStyle() {
      return dateStyle();
    },
  };
}

const built = new Map();

export function formatsFor(tag, uses24HourClock) {
  const key = `${tag} ${uses24HourClock}`;
  if (!built.has(key)) built.set(key, buildFormats(tag, uses24HourClock));
  return built.get(key);
}
