import { AxeBuilder } from "@axe-core/playwright";
import { expect, test, type Page } from "@playwright/test";

/** Runs axe on what the page shows in the accessibility project, and saves a screenshot in the others. */
export async function captureScreen(page: Page, name: string) {
  const projectName = test.info().project.name;
  if (projectName !== "accessibility") {
    await page.screenshot({ path: `screenshots/${projectName}/${name}.png` });
    return;
  }

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  const severeViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect.soft(severeViolations, name).toEqual([]);
}
