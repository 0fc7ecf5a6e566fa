import { expect, test, type Page } from "@playwright/test";
import { openApp } from "../support/openApp";

/** The distinct transforms of the sun on Today over 30 frames. */
async function listSunTransforms(page: Page) {
  await openApp(page);
  return page
    .locator('[style*="rotate"]')
    .first()
    .evaluate(async (element) => {
      const transforms = new Set();
      for (let frameIndex = 0; frameIndex < 30; frameIndex++) {
        await new Promise(requestAnimationFrame);
        transforms.add(getComputedStyle(element).transform);
      }
      return [...transforms];
    });
}

test("sways the sun by default", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });

  expect((await listSunTransforms(page)).length).toBeGreaterThan(1);
});

test("keeps the sun upright under reduce-motion", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "reduce" });

  expect(await listSunTransforms(page)).toEqual(["matrix(1, 0, 0, 1, 0, 0)"]);
});
