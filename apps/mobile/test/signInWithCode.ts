import { PARENT_EMAIL } from "./accountScenario";
import { fillField, pressControl } from "./renderApp";

export async function submitEmail(email = PARENT_EMAIL) {
  await fillField("E-mail address", email);
  await pressControl("Send me a code");
}

/** Completes the sign-in that is on the screen, with the code that the fake server has sent. */
export async function signInWithCode({ server }, email = PARENT_EMAIL) {
  await submitEmail(email);
  await fillField("6-digit code", server.sentEmails.at(-1).code);
}
