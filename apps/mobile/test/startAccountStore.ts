import { createEvent } from "@two-skies/core/test";
import { requestCode, signIn } from "@/account/accountThunks";
import { selectBackupStatus } from "@/account/backup/backupSelectors";
import { selectBackupState } from "@/account/backup/backupSlice";
import { eventSaved } from "@/events/eventsSlice";
import { createSignedInOptions, PARENT_EMAIL } from "./accountScenario";
import { createFakeBackend } from "./fakes/createFakeBackend";
import type { FakeServicesOptions } from "./fakes/createFakeServices";
import { advanceTime, startStore } from "./startStore";

export async function startSignedInDevice(options: FakeServicesOptions = createSignedInOptions()) {
  return createDevice(await startStore(options));
}

/** Without `server`, the device has a server of its own that holds nothing. */
export async function startSignedOutDevice(server?, options: FakeServicesOptions = {}) {
  return createDevice(await startStore({ ...options, services: { backend: createFakeBackend(server) } }));
}

/** The steps and queries that the account's logic tests share. Each step lets the listeners finish. */
function createDevice({ store, services, relaunchStore }) {
  const { backend } = services;
  const { server } = backend;

  async function dispatch(action) {
    store.dispatch(action);
    await advanceTime();
  }

  return {
    services,
    backend,
    server,
    dispatch,
    getState: store.getState,
    getStatus: () => selectBackupStatus(store.getState()),
    getBackupState: () => selectBackupState(store.getState()),
    countUploads: () => backend.calls.filter((name) => name === "putBackup").length,
    listLocalEventIds: () => store.getState().calendar.events.map(({ id }) => id),
    listBackupEventIds: () => server.backups.get(PARENT_EMAIL).payload.events.map(({ id }) => id),
    addEvent: (id: string) => dispatch(eventSaved(createEvent({ id }))),
    async signIn(email = PARENT_EMAIL) {
      await dispatch(requestCode(email, "signIn"));
      await dispatch(signIn(email, server.sentEmails.at(-1).code));
    },
    async setForeground(isForeground: boolean) {
      services.lifecycle.setForeground(isForeground);
      await advanceTime();
    },
    relaunchApp: async () => createDevice(await relaunchStore()),
  };
}
