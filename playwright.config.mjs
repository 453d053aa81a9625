import { defineConfig } from "@playwright/test";

import { launchOptions } from "./scripts/chromium.mjs";

const PORT = 8437;

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 60_000,
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    // The full browser, because the headless shell refuses notifications.
    channel: "chromium",
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
  },
  webServer: { command: `node scripts/serve.mjs dist ${PORT}`, url: `http://127.0.0.1:${PORT}` },
});
