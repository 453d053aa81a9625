import { spawnSync } from "node:child_process";

/** Runs a shell command in view, and stops this script if it fails. */
export function run(command, env) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: "inherit",
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

export const succeeds = (command) =>
  spawnSync(command, { shell: true, stdio: "ignore" }).status === 0;

// No Expo account, telemetry or version check.
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
