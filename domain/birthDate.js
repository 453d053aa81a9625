import { daysInMonth, joinDate } from "./calendar.js";
import { monthNamed } from "./dateText.js";

export const EARLIEST_BIRTH_DATE = "1900-01-01";

// `halfTyped` marks a state that one more key may put right, so the form stays quiet about it.
const refuse = (cause, box, more) => ({ error: { cause, box, ...more } });
const HALF_TYPED = { halfTyped: true };

/** Reads the three boxes: { date }, or { error: { cause, box } } with the box to put right. */
export function readBirthDate({ parts, tooLong }, { order, monthNames }, today) {
  if (tooLong) return refuse("notADate", order[0]);

  const digits = {};
  for (const box of order) {
    const text = parts[box].replace(/[\s.,/日일]+$/, "");
    const named = box === "month" && !/\d/.test(text) && monthNamed(text, monthNames);
    digits[box] = named ? String(named) : text;
  }
  const firstBox = (test) => order.find((box) => test(digits[box], box));

  const empty = firstBox((text) => text === "" || text === "0");
  if (empty) return refuse("incomplete", empty, HALF_TYPED);
  const notANumber = firstBox((text) => /\D/.test(text));
  if (notANumber) return refuse("notADate", notANumber, HALF_TYPED);
  const holdsAYear = firstBox((text, box) => box !== "year" && text.length > 2);
  if (holdsAYear) return refuse("wrongOrder", order[0], HALF_TYPED);
  if (digits.year.length !== 4) {
    return refuse("yearDigits", "year", { halfTyped: digits.year.length < 4 });
  }

  const [year, month, day] = [digits.year, digits.month, digits.day].map(Number);
  if (month < 1 || month > 12) return refuse("noSuchMonth", "month", { month });
  const date = joinDate(year, month, day);
  if (date < EARLIEST_BIRTH_DATE) return refuse("tooEarly", "year");
  const days = daysInMonth(year, month);
  if (day < 1 || day > days) {
    return refuse("noSuchDay", "day", { days, monthStart: joinDate(year, month, 1) });
  }
  if (date > today) return refuse("future", "year");
  return { date };
}
