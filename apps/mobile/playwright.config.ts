import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";
import which from "which";
import { DEFAULT_TIME_ZONE } from "./test/scenario";

const port = process.env.E2E_PORT ?? "8090";

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  "tablet-portrait": { width: 820, height: 1180 },
  "tablet-landscape": { width: 1180, height: 820 },
};

export default defineConfig({
  fullyParallel: true,
  workers: availableParallelism(),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    locale: "en-US",
    timezoneId: DEFAULT_TIME_ZONE,
    viewport: VIEWPORTS.phone,
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync("chromium"),
      args: ["--disable-background-networking", "--disable-gpu"],
    },
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "accessibility", testDir: "e2e/screens" },
    ...Object.entries(VIEWPORTS).map(([name, viewport]) => ({ name, testDir: "e2e/screens", use: { viewport } })),
  ],
  webServer: {
    command: `npm run serve:export -- --port ${port}`,
    cwd: "dev",
    url: `http://localhost:${port}`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
