import { screen } from "@testing-library/react-native";
import type { FakeServicesOptions } from "./fakes/createFakeServices";
import { pressControl, renderApp } from "./renderApp";
import { MATH_QUESTION_PATTERN, solveMathQuestion, SUBMIT_LABEL_PATTERN } from "./solveMathQuestion";

export async function submitGateAnswer(answer: string) {
  for (const digit of answer) await pressControl(digit);
  await pressControl(SUBMIT_LABEL_PATTERN);
}

/** Answers the question on the screen. */
export async function passParentalGate() {
  await submitGateAnswer(solveMathQuestion(screen.getByText(MATH_QUESTION_PATTERN).props.children));
}

/** Launches the app on a link to `path`, passes the gate, and returns the fake device. */
export async function renderParentScreen(path: string, options: FakeServicesOptions = {}) {
  const services = await renderApp({ ...options, path });
  await passParentalGate();
  return services;
}
