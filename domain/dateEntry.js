// The three date boxes. An entry is { parts, run }: what the boxes show, and the characters typed
// without a break. The run lets a date typed key by key read the same as one that was pasted.

import { DIGITS_IN, plainDigits, splitWholeDate } from "./dateText.js";

const SEPARATOR = /[\s.,/\\\-–—·・。、年月日년월일]/;
const LONGEST_DATE_TEXT = 64;

export function entryFor(date) {
  const [year = "", month = "", day = ""] = date?.split("-") ?? [];
  return { parts: { year, month, day }, run: null };
}

const isFull = (box, text) => text.length >= DIGITS_IN[box] && /^\d+$/.test(text);

/** Deals typed characters into the boxes from `start` on. The last box keeps any overflow. */
function spread(text, start, order) {
  const parts = { [start]: "" };
  let index = order.indexOf(start);
  for (const character of text) {
    const box = order[index];
    const isLast = index === order.length - 1;
    const separates = SEPARATOR.test(character);
    if (!separates || (isLast && parts[box])) parts[box] = (parts[box] ?? "") + character;
    if (!isLast && parts[box] && (separates || isFull(box, parts[box]))) index += 1;
  }
  return { parts, cursor: order[index] };
}

/** The entry after `box` changed to `rawText`. `run.cursor` is the box that takes the next key. */
export function typeIntoBox(entry, box, rawText, dateStyle) {
  if (rawText.length > LONGEST_DATE_TEXT) return { ...entry, run: null, tooLong: true };

  const { order } = dateStyle;
  const text = plainDigits(rawText);
  const before = entry.parts[box];
  const added = text.startsWith(before) ? text.slice(before.length) : "";
  const continues = added && (box === entry.run?.box || box === entry.run?.cursor);
  const start = continues ? entry.run.start : box;
  const typed = continues ? entry.run.text + added : text;

  const whole = [typed, text, added].map((each) => splitWholeDate(each, dateStyle)).find(Boolean);
  const { parts, cursor } = whole ? { parts: whole, cursor: box } : spread(typed, start, order);
  return { parts: { ...entry.parts, ...parts }, run: { start, text: typed, box, cursor } };
}
