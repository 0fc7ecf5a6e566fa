import { startSignedInDevice, startSignedOutDevice } from "@test/startAccountStore";
import { expect, it } from "vitest";
import { dataReset } from "@/store/appEvents";
import { requestFailed } from "./accountEvents";
import { crashReportingToggled } from "./accountSlice";
import { signOut } from "./signOut";

it("starts on sign-in and not before", async () => {
  const device = await startSignedOutDevice();
  expect(device.services.crashReporter.isRunning).toBe(false);

  await device.signIn();

  expect(device.services.crashReporter.isRunning).toBe(true);
});

it("starts on a signed-in launch", async () => {
  const device = await startSignedInDevice();

  expect(device.services.crashReporter.isRunning).toBe(true);
});

it.each([
  ["a sign-out", signOut()],
  ["a reset", dataReset()],
  ["an expired session", requestFailed("signInRequired")],
  ["the switch", crashReportingToggled(false)],
])("is stopped by %s", async (_description, action) => {
  const device = await startSignedInDevice();

  await device.dispatch(action);

  expect(device.services.crashReporter.isRunning).toBe(false);
});

it("stays off after a relaunch once switched off", async () => {
  const device = await startSignedInDevice();
  await device.dispatch(crashReportingToggled(false));

  await device.relaunchApp();

  expect(device.services.crashReporter.isRunning).toBe(false);
});
