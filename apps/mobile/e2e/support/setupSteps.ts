import type { Page } from "@playwright/test";
import { openApp } from "./openApp";

export const HOME_NAMES = { A: "Mom's house", B: "Dad's house" };

export async function clickControl(page: Page, name: string, role: Parameters<Page["getByRole"]>[0] = "button") {
  await page.getByRole(role, { name, exact: true }).click();
}

/** Opens a fresh install, names both homes and continues to the Pattern Editor. */
export async function openPatternStep(page: Page, homeNames = HOME_NAMES, localTime?: string) {
  await openApp(page, { storedJson: null, localTime });
  await page.getByLabel("Sun home").fill(homeNames.A);
  await page.getByLabel("Moon home").fill(homeNames.B);
  await clickControl(page, "Choose a schedule");
}

export async function chooseExtendedPreset(page: Page, name: string) {
  await clickControl(page, "More schedules");
  await page.getByRole("dialog").getByRole("radio", { name, exact: true }).click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

/** Saves the pattern, declines the reminder and waits for Today. */
export async function finishSetup(page: Page) {
  await clickControl(page, "Save pattern");
  await clickControl(page, "Not now");
  await page.getByText("Tonight you sleep at").waitFor();
}
