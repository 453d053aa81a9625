import { noonUtc, timeInUtc } from "../../domain/calendar.js";

// The native pickers work in UTC. In the phone's zone, old dates slip by a day.
const MODES = {
  date: { toDate: noonUtc, fromDate: (date) => date.toISOString().slice(0, 10) },
  time: { toDate: timeInUtc, fromDate: (date) => date.toISOString().slice(11, 16) },
};

/** The native picker's props for a "YYYY-MM-DD" or "HH:mm" value. With no date, it opens on `max`. */
export function nativePickerProps({ mode, value, min, max, onPick }) {
  const { toDate, fromDate } = MODES[mode];
  return {
    mode,
    timeZoneName: "UTC",
    value: toDate(value ?? max),
    // Without a minimum, Android stops at 1970.
    minimumDate: min && toDate(min),
    maximumDate: max && toDate(max),
    onValueChange: (_event, date) => onPick(fromDate(date)),
  };
}
