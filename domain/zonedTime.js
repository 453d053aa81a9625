import { DateTime } from "luxon";

// A wall time is "YYYY-MM-DDTHH:mm" as a clock on the wall shows it. The zone is always named,
// because Date on Hermes keeps the zone that the app started in.

export const datePart = (wallTime) => wallTime.slice(0, 10);

const wallTimeOf = (dateTime) => dateTime.toISO().slice(0, 16);

export const wallTimeAt = (instant, zone) => wallTimeOf(DateTime.fromMillis(instant, { zone }));

// Zone look-ups are slow on phones, and every sync asks for nearly the same ones.
const resolved = new Map();

/** When a wall time happens. A skipped time moves forward by the gap; a repeated one is the first. */
export function resolveWallTime(wallTime, zone) {
  const key = wallTime + zone;
  if (!resolved.has(key)) {
    const first = DateTime.min(...DateTime.fromISO(wallTime, { zone }).getPossibleOffsets());
    resolved.set(key, { instant: first.toMillis(), wallTime: wallTimeOf(first) });
  }
  return resolved.get(key);
}
