import * as fc from "fast-check";

import { readBirthDate } from "./birthDate.js";
import { addDays } from "./calendar.js";
import { entryFor, typeIntoBox } from "./dateEntry.js";
import { formatsFor } from "../i18n/formats.js";

const TODAY = "2027-01-06";
const styleOf = (tag) => formatsFor(tag, null).dateStyle;

const paste = (text, box, style, entry = entryFor()) => typeIntoBox(entry, box, text, style);

function typeKeys(text, firstBox, style, { focusAdvances = true } = {}) {
  let entry = entryFor();
  let box = firstBox;
  for (const key of text) {
    entry = typeIntoBox(entry, box, entry.parts[box] + key, style);
    if (focusAdvances) box = entry.run.cursor;
  }
  return entry;
}

const EVERYWHERE = [
  "1947-03-05",
  "19470305",
  "1947/3/5",
  "1947. 3. 5.",
  "1947년 3월 5일",
  "1947年3月5日",
  "１９４７－０３－０５",
  "5 March 1947",
  "March 5th, 1947",
  "05-Mar-1947",
  " 1947-03-05 ",
  "١٩٤٧/٣/٥",
];
const BY_LOCALE = {
  "en-US": ["3/5/1947", "03051947", "3 5 1947"],
  "en-GB": ["5/3/1947", "05031947", "5th of March 1947"],
  "de-DE": ["5.3.1947", "5. März 1947", "5. Mrz. 1947"],
  "fr-FR": ["05/03/1947", "5 mars 1947"],
  "es-ES": ["5-3-1947", "5 de marzo de 1947"],
  "ko-KR": [],
  "ja-JP": [],
  "zh-TW": [],
};

describe.each(Object.entries(BY_LOCALE))("in %s", (tag, local) => {
  const style = styleOf(tag);
  test.each([...EVERYWHERE, ...local])("%s, pasted or typed into any box", (text) => {
    for (const box of style.order) {
      const entries = [
        paste(text, box, style),
        paste(text, box, style, entryFor("2001-11-22")),
        typeKeys(text, box, style),
        typeKeys(text, box, style, { focusAdvances: false }),
      ];
      for (const entry of entries) {
        expect(readBirthDate(entry, style, TODAY)).toEqual({ date: "1947-03-05" });
      }
    }
  });
});

test.each([
  ["en-US", "Wednesday, March 5, 1947", "1947-03-05"],
  ["en-US", "1947-03-05T00:00:00Z", "1947-03-05"],
  ["en-US", "3/5/1947 12:00 AM", "1947-03-05"],
  ["es-ES", "mar., 5 ago. 1947", "1947-08-05"],
  ["fr-FR", "1er aout 1947", "1947-08-01"],
  ["fr-FR", "14 juil. 1947", "1947-07-14"],
  ["ja-JP", "1947年3月5日(水)", "1947-03-05"],
  ["en-GB", "1900-01-01", "1900-01-01"],
  ["en-GB", TODAY, TODAY],
])("%s: %s is %s", (tag, text, date) => {
  const style = styleOf(tag);
  expect(readBirthDate(paste(text, "day", style), style, TODAY)).toEqual({ date });
});

test.each([
  ["en-GB", "5/3", { cause: "incomplete", box: "year", halfTyped: true }],
  ["en-GB", "5/3/47", { cause: "yearDigits", box: "year" }],
  ["zh-TW", "民國47年3月5日", { cause: "yearDigits" }],
  ["en-US", "昭和47年3月5日", { cause: "yearDigits" }],
  ["en-GB", "30/2/1947", { cause: "noSuchDay", days: 28, monthStart: "1947-02-01" }],
  ["en-GB", "29/2/1900", { cause: "noSuchDay", days: 28 }],
  ["en-GB", "00/2/1947", { cause: "noSuchDay" }],
  ["en-US", "25/12/1947", { cause: "noSuchMonth", month: 25 }],
  ["ko-KR", "5.3.1947", { cause: "wrongOrder" }],
  ["en-GB", "7/1/2027", { cause: "future" }],
  ["en-GB", "31/12/1899", { cause: "tooEarly" }],
  ["en-GB", "5 Smarch 1947", { cause: "notADate", box: "month" }],
  ["en-GB", "5/3/1947".repeat(100), { cause: "notADate" }],
])("%s: %s is refused with its cause", (tag, text, error) => {
  const style = styleOf(tag);
  expect(readBirthDate(paste(text, style.order[0], style), style, TODAY).error).toMatchObject(
    error,
  );
});

test("focus moves on when a box is full or a separator is typed, but only once", () => {
  const cursorAfter = (keys) => typeKeys(keys, "day", styleOf("en-GB")).run.cursor;
  expect(["5", "05", "5/", "05/", "05/3", "0503"].map(cursorAfter)).toEqual([
    "day",
    "month",
    "month",
    "month",
    "month",
    "year",
  ]);
});

test("changing one box leaves the others as they were", () => {
  const entry = paste("12", "day", styleOf("en-GB"), entryFor("1947-03-05"));
  expect(entry.parts).toEqual({ day: "12", month: "03", year: "1947" });
});

test("eight digits in the locale's order or year first give the date, with no error on the way", () => {
  const date = fc.integer({ min: 0, max: 46_000 }).map((days) => addDays("1900-01-01", days));
  const tag = fc.constantFrom("en-US", "en-GB", "ja-JP");
  fc.assert(
    fc.property(date, tag, fc.boolean(), (wanted, locale, yearFirst) => {
      const style = styleOf(locale);
      const order = yearFirst ? ["year", "month", "day"] : style.order;
      const keys = order.map((box) => entryFor(wanted).parts[box]).join("");
      const readAfter = (count) =>
        readBirthDate(typeKeys(keys.slice(0, count), style.order[0], style), style, TODAY);
      for (let count = 1; count < 8; count += 1) {
        expect(readAfter(count).error?.halfTyped ?? true).toBe(true);
      }
      expect(readAfter(8)).toEqual({ date: wanted });
    }),
    { seed: 1938, numRuns: 1000 },
  );
});
