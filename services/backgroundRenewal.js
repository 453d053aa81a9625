import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";

import { switchLanguage } from "../i18n/index.js";
import { applyPlan } from "./applyPlan.js";
import { readLocale } from "./locale.js";
import { scheduler } from "./scheduler";
import { gaveDefaults, peekRecord } from "./storage.js";
import { enqueueSync } from "./syncQueue.js";

const TASK_NAME = "renew-birthday-reminders";
const DAY_IN_MINUTES = 24 * 60;

// The system may cut this short, so it writes no records and cancels nothing that is still wanted.
async function renew(isCurrent) {
  const [people, settings] = await Promise.all(["people", "reminderSettings"].map(peekRecord));
  if (gaveDefaults(people.problem) || gaveDefaults(settings.problem)) return;

  switchLanguage(readLocale().language);
  if ((await scheduler.getPermission()) !== "granted") return;

  await applyPlan({
    scheduler,
    isCurrent,
    readRecords: () => ({ people: people.data, reminderSettings: settings.data }),
    clear: (staleIds) => Promise.all(staleIds.map(scheduler.cancel)),
  });
}

// At module scope, because the system runs the task without mounting the app.
TaskManager.defineTask(TASK_NAME, async () => {
  let result = BackgroundTask.BackgroundTaskResult.Success;
  await enqueueSync(renew, () => {
    result = BackgroundTask.BackgroundTaskResult.Failed;
  });
  return result;
});

// Best effort: the system may refuse, and opening the app renews the plan anyway.
export const registerBackgroundRenewal = () =>
  BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: DAY_IN_MINUTES }).catch(() => {});
