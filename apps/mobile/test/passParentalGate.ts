import { fireEvent, screen } from "@testing-library/react-native";
import type { FakeServicesOptions } from "./fakes/createFakeServices";
import { advanceTime, renderApp } from "./renderApp";
import { MATH_QUESTION_PATTERN, solveMathQuestion, SUBMIT_LABEL_PATTERN } from "./solveMathQuestion";

/** Half of all screen tests pass the gate, and a query by label is several times faster than one by role. */
export async function submitGateAnswer(answer: string) {
  for (const label of [...answer, SUBMIT_LABEL_PATTERN]) fireEvent.press(screen.getByLabelText(label));
  await advanceTime();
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
