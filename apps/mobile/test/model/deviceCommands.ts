import { MINUTE_MS } from "@test/durations";
import { advanceTime } from "@test/startStore";
import { addDays } from "@two-skies/core";
import fc from "fast-check";
import { expect } from "vitest";
import { loadStoredData } from "@/storage/loadStoredData";
import { selectWriteError } from "@/storage/storageSlice";
import type { Command, Run } from "./Command";
import { TIME_ZONES, WRITE_DELAY_MS } from "./startRun";

const WRITE_RETRY_DELAY_MS = 5000;

// Reminders are due on the hour, so none falls due in the few minutes that pass between two changes of the clock.
const timeArbitrary = fc.constantFrom("00:10", "07:10", "12:10", "17:10", "19:10", "23:10");

async function moveClock({ device }: Run, { dayOffset, time }) {
  device.clock.setLocalTime(`${addDays(device.getToday(), dayOffset)}T${time}`);
  await advanceTime(MINUTE_MS);
}

function setForeground({ model, device }: Run, isForeground: boolean) {
  device.lifecycle.setForeground(isForeground);
  model.isForeground = isForeground;
}

async function relaunchApp({ model, device }: Run) {
  model.hasWriteFailedSinceApproval ||= device.storage.isWriting;
  await device.relaunchApp();
  Object.assign(model, structuredClone(model.stored), { isForeground: true });
}

const isInBackground = ({ model }: Run) => !model.isForeground;
const isStorageIdle = ({ device }: Run) => !device.storage.isWriting;

export const deviceCommands: Record<string, Command> = {
  waitOneMinute: { weight: 5, execute: () => advanceTime(MINUTE_MS) },
  passDay: { weight: 12, inputs: { dayOffset: fc.constant(1), time: timeArbitrary }, execute: moveClock },
  setClock: {
    weight: 8,
    inputs: { dayOffset: fc.constantFrom(-400, -7, -2, -1, 0, 3, 45, 400), time: timeArbitrary },
    isEnabled: isInBackground,
    execute: moveClock,
  },
  changeTimeZone: {
    weight: 3,
    inputs: { timeZone: fc.constantFrom(...TIME_ZONES) },
    async execute({ device }, { timeZone }) {
      device.clock.timeZone = timeZone;
      await advanceTime(MINUTE_MS);
    },
  },
  setNotificationPermission: {
    weight: 6,
    inputs: { status: fc.constantFrom("granted", "granted", "granted", "denied") },
    isEnabled: isInBackground,
    execute: ({ device }, { status }) => void (device.notifier.status = status),
  },
  enterBackground: {
    weight: 8,
    isEnabled: ({ model }) => model.isForeground,
    execute: (run) => setForeground(run, false),
  },
  enterForeground: { weight: 30, isEnabled: isInBackground, execute: (run) => setForeground(run, true) },
  relaunchApp: { weight: 6, execute: relaunchApp },
  relaunchWithFailedRead: {
    weight: 1,
    async execute(run) {
      run.device.storage.failsToRead = true;
      await relaunchApp(run);
      run.device.storage.failsToRead = false;
      await run.device.dispatch(loadStoredData());
    },
  },
  delayNextWrite: {
    weight: 4,
    isEnabled: isStorageIdle,
    execute: ({ device }) => void (device.storage.nextWriteDelayMs = WRITE_DELAY_MS),
  },
  startFailingWrites: {
    weight: 2,
    isEnabled: isStorageIdle,
    execute({ model, device }) {
      device.storage.failsToWrite = true;
      model.hasWriteFailedSinceApproval = true;
    },
  },
  stopFailingWrites: {
    weight: 8,
    isEnabled: ({ device }) => device.storage.failsToWrite,
    async execute({ device }) {
      device.storage.failsToWrite = false;
      await advanceTime(WRITE_RETRY_DELAY_MS + 2 * WRITE_DELAY_MS);
      expect(selectWriteError(device.getState()), "write error after the retry").toBeNull();
    },
  },
};
