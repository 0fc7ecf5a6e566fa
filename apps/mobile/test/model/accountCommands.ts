import fc from "fast-check";
import { expect } from "vitest";
import { uploadApproved } from "@/account/accountEvents";
import { selectBackupStatus } from "@/account/backupSelectors";
import {
  accountScreenClosed,
  accountScreenOpened,
  restoreStarted,
  selectBackupState,
  uploadRequested,
} from "@/account/backupSlice";
import { restoreCloudCopy } from "@/account/restoreThunks";
import { signOut } from "@/account/signOut";
import { resetAllData } from "@/settings/resetAllData";
import { addEventOnSecondPhone, signInWithEmailedCode } from "./accountSteps";
import { awardStickers, createCalendarModel } from "./calendarModel";
import { isCalendarOpen, type Command, type Run } from "./Command";

const APPROVED_STATUSES = ["uploading", "failed", "pending", "upToDate"];
const SIGNED_IN_STATUSES = ["unapproved", "conflict", ...APPROVED_STATUSES];

function hasStatus({ model, phone }: Run, statuses: string[]) {
  return model.isForeground && statuses.includes(selectBackupStatus(phone.getState()));
}

/** Returns the fetched backup that the screen shows after `action`, or null if the fetch failed. */
async function fetchCloudCopy({ phone }: Run, action) {
  phone.dispatch(action);
  await phone.waitForResponses();
  return selectBackupState(phone.getState()).cloudCopy;
}

function recordApproval({ model, phone }: Run) {
  model.mayUpload = true;
  model.hasWriteFailedSinceApproval = phone.storage.failsToWrite;
}

export const accountCommands: Record<string, Command> = {
  setNetworkMode: {
    weight: 8,
    inputs: { mode: fc.constantFrom("online", "online", "online", "slow", "offline", "timeout", "serverError") },
    execute({ model, phone: { backend, network } }, { mode }) {
      network.isConnected = mode !== "offline";
      backend.responseDelayMs = mode === "slow" ? 10_000 : 0;
      backend.dropsResponses = mode === "timeout";
      backend.errors = mode === "serverError" ? { putBackup: { reason: "serverError" } } : {};
      model.networkMode = mode;
    },
  },
  signIn: {
    weight: 12,
    isEnabled: (run) => hasStatus(run, ["signedOut", "signInRequired"]),
    async execute({ phone }) {
      void phone.dispatch(signInWithEmailedCode);
      await phone.waitForResponses();
    },
  },
  signOut: {
    weight: 1,
    isEnabled: (run) => hasStatus(run, SIGNED_IN_STATUSES),
    execute({ model, phone }) {
      void phone.dispatch(signOut());
      model.mayUpload = false;
    },
  },
  approveUpload: {
    weight: 8,
    isEnabled: (run) => isCalendarOpen(run) && hasStatus(run, ["unapproved", "conflict"]),
    async execute(run) {
      const cloudCopy = await fetchCloudCopy(run, accountScreenOpened());
      if (cloudCopy) {
        run.phone.dispatch(uploadApproved({ expectedUpdatedAt: cloudCopy.updatedAt ?? null }));
        recordApproval(run);
      }
      run.phone.dispatch(accountScreenClosed());
    },
  },
  backUpNow: {
    weight: 6,
    isEnabled: (run) => hasStatus(run, ["failed", "pending", "upToDate"]),
    async execute({ model, phone }) {
      phone.dispatch(uploadRequested());
      if (model.mayUpload && model.networkMode === "online" && !model.hasWriteFailedSinceApproval) {
        await phone.waitForResponses();
        expect(selectBackupStatus(phone.getState()), "status after a manual backup").toBe("upToDate");
      }
    },
  },
  restoreBackup: {
    weight: 4,
    inputs: { isConfirmed: fc.constantFrom(true, true, false) },
    isEnabled: (run) => hasStatus(run, SIGNED_IN_STATUSES) && run.model.cloudCalendar !== null,
    async execute(run, { isConfirmed }) {
      const cloudCopy = await fetchCloudCopy(run, restoreStarted());
      if (cloudCopy && isConfirmed) {
        run.phone.dispatch(restoreCloudCopy());
        run.model.calendar = structuredClone(run.model.cloudCalendar);
        recordApproval(run);
      }
      run.phone.dispatch(accountScreenClosed());
    },
  },
  resetAllData: {
    weight: 1,
    isEnabled: (run) => isCalendarOpen(run) && Object.keys(run.model.calendar.stickerIdsByDate).length > 20,
    async execute({ model, phone }) {
      void phone.dispatch(resetAllData());
      await phone.waitForResponses();
      Object.assign(model, { calendar: createCalendarModel(), mayUpload: false });
    },
  },
  editOnSecondPhone: {
    weight: 1,
    inputs: { id: fc.uuid() },
    isEnabled: ({ model }) => model.cloudCalendar !== null,
    async execute({ model, phone }, { id }) {
      const event = { id, title: "Dentist", date: phone.getToday(), skippedDates: [] };
      await addEventOnSecondPhone(phone, event);

      model.cloudCalendar.events.push(event);
      awardStickers(model.cloudCalendar, phone.getToday());
      model.mayUpload = model.stored.mayUpload = false;
    },
  },
};
