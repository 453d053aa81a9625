import { dayNumber, dayOf, daysInMonth, monthOf, yearOf } from "./calendar.js";

// An anniversary on a day that the month lacks falls on the month's last day.
const anniversaryDay = (birthDay, year, month) =>
  birthDay <= 28 ? birthDay : Math.min(birthDay, daysInMonth(year, month));

/** Full years, full months after that, and days after that. Zero before the birth date. */
export function ageOn(birthDate, today) {
  const birthDay = dayOf(birthDate);
  const year = yearOf(today);
  const month = monthOf(today);
  let months = (year - yearOf(birthDate)) * 12 + month - monthOf(birthDate);
  let days = dayOf(today) - anniversaryDay(birthDay, year, month);

  if (days < 0) {
    const previousLength = daysInMonth(year, month === 1 ? 12 : month - 1);
    months -= 1;
    days = dayOf(today) + Math.max(0, previousLength - birthDay);
  }
  if (months < 0) return { years: 0, months: 0, days: 0 };
  return { years: (months / 12) | 0, months: months % 12, days };
}

/** The first birthday on or after today. Up to the birth date, that is the birth itself, turning 0. */
export function nextBirthday(birthDate, today) {
  const birthYear = yearOf(birthDate);
  const month = monthOf(birthDate);
  const birthDay = dayOf(birthDate);
  const thisYear = yearOf(today);
  const thisMonth = monthOf(today);
  const thisDay = dayOf(today);

  const passed =
    month < thisMonth ||
    (month === thisMonth && anniversaryDay(birthDay, thisYear, month) < thisDay);
  const year = Math.max(birthYear, passed ? thisYear + 1 : thisYear);
  const day = anniversaryDay(birthDay, year, month);

  return {
    date: year + (day === birthDay ? birthDate.slice(4) : "-02-28"),
    daysLeft: dayNumber(year, month, day) - dayNumber(thisYear, thisMonth, thisDay),
    turning: year - birthYear,
  };
}
