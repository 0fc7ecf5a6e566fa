import type { Page } from "@playwright/test";
import { DEFAULT_LOCAL_TIME, DEFAULT_TIME_ZONE, getStoredJson, type Scenario } from "@test/scenario";
import { toEpochMs } from "@two-skies/core";
import { STORAGE_KEY } from "@/storage/storageKey";

/** Opens the dev entry on a device that holds `scenario`. A reload is a relaunch. */
export async function openApp(page: Page, scenario: Scenario & { path?: string } = {}) {
  const [date, time] = (scenario.localTime ?? DEFAULT_LOCAL_TIME).split("T");
  await page.clock.setSystemTime(toEpochMs({ date, time }, DEFAULT_TIME_ZONE));
  await page.addInitScript(
    ([key, value]) => {
      if (value !== null && localStorage.getItem(key) === null) localStorage.setItem(key, value);
    },
    [STORAGE_KEY, getStoredJson(scenario)],
  );
  await page.goto(scenario.path ?? "/");
  await page.getByRole("button").first().waitFor();
}
