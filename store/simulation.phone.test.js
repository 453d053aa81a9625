// Families live through five years with the real store, sync, phone adapter and background task.

import { family, randomBirthDate, seededRandom } from "../testing/people.js";
import { isAndroid, phone, repair } from "../testing/phone.js";
import { createWorld } from "../testing/world.js";

// Each system takes one family that fits in 64 reminders and one that does not.
const SIZES = isAndroid ? [20, 40] : [1, 150];
const DAYS = 5 * 365;
const TIMES = ["00:00", "02:30", "09:00", "12:15", "23:30"];
const ZONES = ["Europe/Berlin", "America/Los_Angeles", "Asia/Tokyo", "Australia/Lord_Howe"];
const CALLS = ["getPermission", "listPending", "cancelAll", "schedule"];

const never = () => new Promise(() => {});

async function randomChange(world, next) {
  await world.open();
  const pick = (choices) => choices[next(choices.length)];
  const someone = pick(world.active());
  const deleted = pick(world.restorable());
  const name = `Person ${next(1e6)}`;
  const birthDate = next(8) === 0 ? "2020-02-29" : randomBirthDate(next);
  const add = () => world.save({ id: name, name, birthDate, remindersOn: true });
  if (!someone) return add();
  return pick([
    add,
    () => world.save({ ...someone, name }),
    () => world.save({ ...someone, birthDate }),
    () => world.switchReminders(someone, next(3) > 0),
    () => world.remove(someone),
    () => (deleted ? world.restore(deleted) : world.open()),
    () => world.changeSettings({ timeOfDay: pick(TIMES) }),
    () => world.changeSettings({ earlyOffsetDays: pick([0, 1, 3, 7]) }),
    () => world.changeSettings({ enabled: next(6) > 0 }),
    () => world.travel(pick(ZONES)),
    () => world.restart(),
  ])();
}

/** Breaks the next sync: a call throws or hangs, or the app is killed partway through. */
function injectFault(next) {
  const kind = ["throws", "hangs", "killed"][next(3)];
  const broken = CALLS[next(CALLS.length)];
  let callsToLive = next(40);
  phone.interfere = (call) => {
    if (!CALLS.includes(call)) return;
    if (kind === "killed") return callsToLive-- > 0 ? undefined : never();
    if (call !== broken || (call === "schedule" && next(3) > 0)) return;
    return kind === "hangs" ? never() : Promise.reject(new Error("Injected"));
  };
  return kind;
}

describe.each(SIZES)("a family of %i", (size) => {
  let world;
  beforeEach(async () => {
    // Numbered, so that a notification's text tells whose it is.
    world = await createWorld(
      family(size, size).map((each, index) => ({ ...each, name: `${each.name} ${index}` })),
    );
  });
  afterEach(() => {
    expect(phone.mostPending).toBeLessThanOrEqual(64);
    expect(world.deliveredCount()).toBeGreaterThanOrEqual(size * 5);
  });

  test("gets exactly what is due through edits, travel, restarts and faults", async () => {
    const next = seededRandom(size);
    for (let day = 0; day < DAYS;) {
      if (next(5) === 0) {
        const before = world.snapshot();
        const kind = injectFault(next);
        await randomChange(world, next);
        // Until a sync succeeds, some may be missing or be as they were before the change.
        const { texts } = await world.pass(next(48));
        const allowed = [...world.textsAround(before), ...world.textsAround(world.snapshot())];
        expect(allowed).toEqual(expect.arrayContaining(texts));
        expect(new Set(texts).size).toBe(texts.length);
        repair();
        await (kind === "killed" ? world.restart() : world.open());
      } else {
        await randomChange(world, next);
      }
      // Flying east past a reminder's time brings it on arrival.
      const onArrival = world.takeDelivered();
      expect(world.textsAround(world.snapshot())).toEqual(expect.arrayContaining(onArrival));
      expect(world.pendingTimes()).toEqual(world.plannedTimes());

      const hours = 1 + next(14 * 24);
      const { delivered, due } = await world.pass(hours);
      expect(delivered).toEqual(due);
      day += hours / 24;
    }
  });

  test("misses none when the app is opened only by tapping a reminder", async () => {
    for (let day = 0; day < DAYS; day += 1) {
      const { delivered, due } = await world.pass(24);
      expect(delivered).toEqual(due);
      if (delivered.length > 0) await world.restart();
    }
  });

  test("misses none when the app is never opened and the background task runs weekly", async () => {
    for (let day = 0; day < DAYS; day += 7) {
      const { delivered, due } = await world.pass(7 * 24);
      expect(delivered).toEqual(due);
      await globalThis.runBackgroundTask();
    }
  });
});
