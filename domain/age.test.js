import * as fc from "fast-check";
import { DateTime } from "luxon";

import { ageOn, nextBirthday } from "./age.js";
import { addDays, isRealDate } from "./calendar.js";

const utc = (date) => DateTime.fromISO(date, { zone: "utc" });
const holds = (property) => fc.assert(property, { seed: 1938, numRuns: 3000 });

// Month ends are where the rule bites, so half of the dates are near one.
const anyDate = fc.integer({ min: 0, max: 73_000 }).map((days) => addDays("1900-01-01", days));
const nearMonthEnd = fc
  .tuple(anyDate, fc.integer({ min: -4, max: 1 }))
  .map(([date, shift]) => addDays(`${date.slice(0, 8)}01`, shift));
const date = fc.oneof(anyDate, nearMonthEnd);
const birthAndToday = fc.tuple(date, date).map((pair) => pair.sort());

test.each([
  ["2018-05-10", "2025-03-15", [6, 10, 5], "2025-05-10", 56, 7],
  ["2015-08-25", "2025-08-25", [10, 0, 0], "2025-08-25", 0, 10],
  ["2002-01-10", "2025-01-09", [22, 11, 30], "2025-01-10", 1, 23],
  ["2025-01-20", "2025-03-15", [0, 1, 23], "2026-01-20", 311, 1],
  ["1948-06-02", "2025-06-02", [77, 0, 0], "2025-06-02", 0, 77],
  ["2019-04-01", "2025-03-29", [5, 11, 28], "2025-04-01", 3, 6],
  ["2020-02-29", "2025-02-01", [4, 11, 3], "2025-02-28", 27, 5],
  ["2020-02-29", "2026-02-27", [5, 11, 29], "2026-02-28", 1, 6],
  ["2020-02-29", "2021-02-28", [1, 0, 0], "2021-02-28", 0, 1],
  ["2020-02-29", "2021-03-28", [1, 0, 28], "2022-02-28", 337, 2],
  ["2020-02-29", "2024-02-28", [3, 11, 30], "2024-02-29", 1, 4],
  ["2096-02-29", "2100-02-28", [4, 0, 0], "2100-02-28", 0, 4],
  ["2025-01-31", "2025-03-01", [0, 1, 1], "2026-01-31", 336, 1],
  ["2025-03-15", "2025-03-15", [0, 0, 0], "2025-03-15", 0, 0],
  ["2025-03-15", "2025-03-14", [0, 0, 0], "2025-03-15", 1, 0],
  ["2025-03-15", "2023-03-15", [0, 0, 0], "2025-03-15", 731, 0],
])("born %s, on %s", (born, today, [years, months, days], next, daysLeft, turning) => {
  expect(ageOn(born, today)).toEqual({ years, months, days });
  expect(nextBirthday(born, today)).toEqual({ date: next, daysLeft, turning });
});

test("the age is the last month anniversary by Luxon's calendar, plus the days since", () => {
  holds(
    fc.property(birthAndToday, ([born, today]) => {
      const { years, months, days } = ageOn(born, today);
      const anniversary = (extra) => utc(born).plus({ months: years * 12 + months + extra });
      expect(months).toBeLessThan(12);
      expect(days).toBeGreaterThanOrEqual(0);
      expect(anniversary(0).plus({ days }).toISODate()).toBe(today);
      expect(anniversary(1) > utc(today)).toBe(true);
    }),
  );
});

test("the next birthday is Luxon's first year anniversary on or after today", () => {
  holds(
    fc.property(birthAndToday, ([born, today]) => {
      const next = nextBirthday(born, today);
      expect(next.date).toBe(utc(born).plus({ years: next.turning }).toISODate());
      expect(next.daysLeft).toBe(utc(next.date).diff(utc(today), "days").days);
      expect(next.daysLeft).toBeGreaterThanOrEqual(0);
      expect(utc(born).plus({ years: next.turning - 1 }) < utc(today)).toBe(true);
      expect(ageOn(born, next.date)).toEqual({ years: next.turning, months: 0, days: 0 });
    }),
  );
});

test.each(["1900-02-29", "2023-13-01", "2023-00-10", "2023-04-31", "2023-4-1", 20230401])(
  "%s is not a real date",
  (text) => expect(isRealDate(text)).toBe(false),
);
