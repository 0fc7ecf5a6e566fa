import fc from "fast-check";
import { expect } from "vitest";
import { uploadApproved } from "@/account/accountEvents";
import { selectBackupStatus } from "@/account/backup/backupSelectors";
import {
  accountScreenClosed,
  accountScreenOpened,
  restoreStarted,
  selectBackupState,
  uploadRequested,
} from "@/account/backup/backupSlice";
import { restoreFetchedBackup } from "@/account/restore/restoreThunks";
import { signOut } from "@/account/signOut";
import { resetAllData } from "@/settings/resetAllData";
import { addEventOnSecondDevice, signInWithEmailedCode } from "./accountSteps";
import { awardStickers, createCalendarModel } from "./calendarModel";
import { isCalendarOpen, type Command, type Run } from "./Command";
import { SLOW_RESPONSE_MS } from "./startRun";

const APPROVED_STATUSES = ["uploading", "failed", "pending", "upToDate"];
const SIGNED_IN_STATUSES = ["unapproved", "conflict", ...APPROVED_STATUSES];

function hasStatus({ model, device }: Run, statuses: string[]) {
  return model.isForeground && statuses.includes(selectBackupStatus(device.getState()));
}

/** Returns the fetched backup that the screen shows after `action`, or null if the fetch failed. */
async function fetchBackup({ device }: Run, action) {
  device.dispatch(action);
  await device.waitForResponses();
  return selectBackupState(device.getState()).fetchedBackup;
}

function recordApproval({ model, device }: Run) {
  model.mayUpload = true;
  model.hasWriteFailedSinceApproval = device.storage.failsToWrite;
}

export const accountCommands: Record<string, Command> = {
  setNetworkMode: {
    weight: 8,
    inputs: { mode: fc.constantFrom("online", "online", "online", "slow", "offline", "timeout", "serverError") },
    execute({ model, device: { backend, network } }, { mode }) {
      network.isConnected = mode !== "offline";
      backend.responseDelayMs = mode === "slow" ? SLOW_RESPONSE_MS : 0;
      backend.dropsResponses = mode === "timeout";
      backend.errors = mode === "serverError" ? { putBackup: { reason: "serverError" } } : {};
      model.networkMode = mode;
    },
  },
  signIn: {
    weight: 12,
    isEnabled: (run) => hasStatus(run, ["signedOut", "signInRequired"]),
    async execute({ device }) {
      void device.dispatch(signInWithEmailedCode);
      await device.waitForResponses();
    },
  },
  signOut: {
    weight: 1,
    isEnabled: (run) => hasStatus(run, SIGNED_IN_STATUSES),
    execute({ model, device }) {
      void device.dispatch(signOut());
      model.mayUpload = false;
    },
  },
  approveUpload: {
    weight: 8,
    isEnabled: (run) => isCalendarOpen(run) && hasStatus(run, ["unapproved", "conflict"]),
    async execute(run) {
      const fetchedBackup = await fetchBackup(run, accountScreenOpened());
      if (fetchedBackup) {
        run.device.dispatch(uploadApproved({ expectedUpdatedAt: fetchedBackup.updatedAt ?? null }));
        recordApproval(run);
      }
      run.device.dispatch(accountScreenClosed());
    },
  },
  backUpNow: {
    weight: 6,
    isEnabled: (run) => hasStatus(run, ["failed", "pending", "upToDate"]),
    async execute({ model, device }) {
      device.dispatch(uploadRequested());
      if (model.mayUpload && model.networkMode === "online" && !model.hasWriteFailedSinceApproval) {
        await device.waitForResponses();
        expect(selectBackupStatus(device.getState()), "status after a manual backup").toBe("upToDate");
      }
    },
  },
  restoreBackup: {
    weight: 4,
    inputs: { isConfirmed: fc.constantFrom(true, true, false) },
    isEnabled: (run) => hasStatus(run, SIGNED_IN_STATUSES) && run.model.cloudCalendar !== null,
    async execute(run, { isConfirmed }) {
      const fetchedBackup = await fetchBackup(run, restoreStarted());
      if (fetchedBackup && isConfirmed) {
        run.device.dispatch(restoreFetchedBackup());
        run.model.calendar = structuredClone(run.model.cloudCalendar);
        recordApproval(run);
      }
      run.device.dispatch(accountScreenClosed());
    },
  },
  resetAllData: {
    weight: 1,
    isEnabled: (run) => isCalendarOpen(run) && Object.keys(run.model.calendar.stickerIdsByDate).length > 20,
    async execute({ model, device }) {
      void device.dispatch(resetAllData());
      await device.waitForResponses();
      Object.assign(model, { calendar: createCalendarModel(), mayUpload: false });
    },
  },
  editOnSecondDevice: {
    weight: 1,
    inputs: { id: fc.uuid() },
    isEnabled: ({ model }) => model.cloudCalendar !== null,
    async execute({ model, device }, { id }) {
      const event = { id, title: "Dentist", date: device.getToday(), skippedDates: [] };
      await addEventOnSecondDevice(device, event);

      model.cloudCalendar.events.push(event);
      awardStickers(model.cloudCalendar, device.getToday());
      model.mayUpload = model.stored.mayUpload = false;
    },
  },
};
