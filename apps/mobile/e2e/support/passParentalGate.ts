import type { Page } from "@playwright/test";
import type { Scenario } from "@test/scenario";
import { MATH_QUESTION_PATTERN, solveMathQuestion, SUBMIT_LABEL_PATTERN } from "@test/solveMathQuestion";
import { openApp } from "./openApp";

export async function submitGateAnswer(page: Page, answer: string) {
  for (const digit of answer) await page.getByRole("button", { name: digit, exact: true }).click();
  await page.getByRole("button", { name: SUBMIT_LABEL_PATTERN }).click();
}

/** Answers the question on the screen. */
export async function passParentalGate(page: Page) {
  const question = await page.getByText(MATH_QUESTION_PATTERN).filter({ visible: true }).elementHandle();
  await submitGateAnswer(page, solveMathQuestion(await question.innerText()));
  await question.waitForElementState("hidden");
}

/** Opens the app on a link to `path` and passes the gate. */
export async function openParentScreen(page: Page, path: string, scenario: Scenario = {}) {
  await openApp(page, { ...scenario, path });
  await passParentalGate(page);
}
