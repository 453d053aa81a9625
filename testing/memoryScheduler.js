import { readClock } from "../services/clock.js";
import { nativeCall } from "./phone.js";

/** The ReminderScheduler in memory. Set `permission` or `answer`; break it with `failOn`. */
export function createMemoryScheduler() {
  let pending = [];

  const scheduler = {
    permission: "undetermined",
    answer: "granted",
    requests: 0,
    getPermission: nativeCall("getPermission", () => scheduler.permission),
    requestPermission: nativeCall("requestPermission", () => {
      scheduler.requests += 1;
      if (scheduler.permission === "undetermined") scheduler.permission = scheduler.answer;
      return scheduler.permission;
    }),
    cancelAll: nativeCall("cancelAll", () => void (pending = [])),
    schedule: nativeCall("schedule", (reminder) => void (pending = [...pending, reminder])),
    listPending: nativeCall("listPending", () => scheduler.pending()),
    pending: () => pending.filter(({ fireAt }) => fireAt > readClock().wallTime),
  };
  return scheduler;
}
