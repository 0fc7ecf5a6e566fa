import { createEvent } from "@two-skies/core/test";
import { createBackup, createSignedInOptions, PARENT_EMAIL } from "./accountScenario";
import { createFakeBackend } from "./fakes/createFakeBackend";
import { renderParentScreen } from "./passParentalGate";
import { pressControl } from "./renderApp";
import { createCalendarData } from "./scenario";
import { signInWithCode } from "./signInWithCode";

export const BACKUP_EVENTS = [createEvent({ id: "swim" }), createEvent({ id: "dentist" })];

export function createBackendWithBackup(fields = {}) {
  const backend = createFakeBackend();
  const payload = createCalendarData({ events: BACKUP_EVENTS });
  backend.server.backups.set(PARENT_EMAIL, createBackup({ payload, updatedAt: "2027-01-12T14:30:00.000Z", ...fields }));
  return backend;
}

export const renderAccount = (options = createSignedInOptions()) => renderParentScreen("/parent/account", options);

export async function openSignIn(backend = createFakeBackend()) {
  const services = await renderAccount({ services: { backend } });
  await pressControl("Sign up or sign in");
  return services;
}

export async function signInToAccount(backend) {
  const services = await openSignIn(backend);
  await signInWithCode(backend);
  return services;
}
