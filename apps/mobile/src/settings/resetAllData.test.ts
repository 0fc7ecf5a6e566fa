import { createAccount, createSignedInOptions } from "@test/accountScenario";
import { readStoredData } from "@test/readStoredData";
import { advanceTime, startStore } from "@test/startStore";
import { EMPTY_CALENDAR_DATA, EMPTY_DEVICE_STATE } from "@two-skies/core";
import { expect, it, vi } from "vitest";
import { parentSessionRenewed, selectIsUnlocked } from "@/parental-gate/parentSessionSlice";
import { resetAllData } from "./resetAllData";
import { selectBackupCoverage } from "./selectBackupCoverage";
import { settingsChanged } from "./settingsSlice";

const EMPTY_STORED_DATA = { schemaVersion: 1, calendar: EMPTY_CALENDAR_DATA, device: EMPTY_DEVICE_STATE };

async function runReset(store) {
  await store.dispatch(resetAllData());
  await advanceTime();
}

it("erases the stored calendar and device state", async () => {
  const { store, services } = await startStore(createSignedInOptions());

  await runReset(store);

  expect(readStoredData(services)).toEqual(EMPTY_STORED_DATA);
});

it("signs out", async () => {
  const { store, services } = await startStore(createSignedInOptions());

  await runReset(store);

  expect(services.backend.session).toBeNull();
});

it("signs out although the stored account is unreadable", async () => {
  const { store, services } = await startStore({ ...createSignedInOptions(), storedJson: "{" });

  await runReset(store);

  expect(services.backend.session).toBeNull();
});

it("cancels all reminders", async () => {
  const { store, services } = await startStore();
  expect(await services.notifier.listScheduled()).toHaveLength(50);

  await runReset(store);

  expect(await services.notifier.listScheduled()).toEqual([]);
});

it("ends the parent session", async () => {
  const { store, services } = await startStore();
  store.dispatch(parentSessionRenewed(services.clock.getEpochMs()));

  await runReset(store);

  expect(selectIsUnlocked(store.getState())).toBe(false);
});

it("does not send a pending upload", async () => {
  const { store, services } = await startStore(createSignedInOptions());
  store.dispatch(settingsChanged({ deviceHome: "A" }));

  await runReset(store);
  await advanceTime(120_000);

  expect(services.backend.calls).toEqual(["signOut"]);
});

it("erases although the sign-out fails", async () => {
  const { store, services } = await startStore(createSignedInOptions());
  vi.spyOn(services.backend, "signOut").mockRejectedValue(new Error("signOut failed"));

  await runReset(store);

  expect(readStoredData(services)).toEqual(EMPTY_STORED_DATA);
});

it("erases although the notifier fails", async () => {
  const { store, services } = await startStore();
  vi.spyOn(services.notifier, "listScheduled").mockRejectedValue(new Error("listScheduled failed"));

  await runReset(store);

  expect(readStoredData(services)).toEqual(EMPTY_STORED_DATA);
});

it("cancels a reminder again after its cancellation failed", async () => {
  const { store, services } = await startStore();
  vi.spyOn(services.notifier, "cancel").mockRejectedValueOnce(new Error("cancel failed"));

  await runReset(store);

  expect(await services.notifier.listScheduled()).toEqual([]);
});

it.each([
  ["signed out", "none", null],
  ["never backed up", "none", createAccount({ lastBackupAt: null })],
  ["backed up", "complete", createAccount()],
  ["changed since its backup", "partial", createAccount({ hasPendingChanges: true })],
  ["in conflict with the backup", "unknown", createAccount({ uploadState: "conflict" })],
  ["past the end of its session", "unknown", createAccount({ isSessionExpired: true })],
])("rates the backup coverage of a device that is %s as %s", async (_state, expectedCoverage, account) => {
  const { calendar } = createSignedInOptions();

  const { store } = await startStore({ calendar, device: { account } });

  expect(selectBackupCoverage(store.getState())).toBe(expectedCoverage);
});
