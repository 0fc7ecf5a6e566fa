import type { Page } from "@playwright/test";
import { captureScreen } from "./captureScreen";

/** Captures the page once it shows `text`. */
export async function captureState(page: Page, name: string, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).last().waitFor();
  await captureScreen(page, name);
}
