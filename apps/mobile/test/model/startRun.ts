import { advanceTime, startStore } from "@test/startStore";
import { createFakeBackend } from "../fakes/createFakeBackend";
import { createFakeStorage } from "../fakes/createFakeStorage";
import { createCalendarModel } from "./calendarModel";

export const WRITE_DELAY_MS = 2000;
export const SLOW_RESPONSE_MS = 10_000;
export const TIME_ZONES = ["America/New_York", "Europe/Berlin", "Pacific/Auckland", "Pacific/Pago_Pago"];

// Swedish formats a date and time as ISO 8601 does.
const FORMATTERS = Object.fromEntries(
  TIME_ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "short" }),
  ]),
);

/** A fresh install, `device`, and the `model` of what it should hold. */
export async function startRun() {
  const model = {
    calendar: createCalendarModel(),
    isForeground: true,
    /** True from the parent's approval until a sign-out, a reset or another device's upload. */
    mayUpload: false,
    /** What a relaunch returns to: the state when the app last showed no write error. */
    stored: { calendar: createCalendarModel(), mayUpload: false },
    cloudCalendar: null,
    networkMode: "online",
    /** A failed or interrupted write can end in a conflict, which stops uploads until the next approval. */
    hasWriteFailedSinceApproval: false,
  };
  return { model, device: await startDevice() };
}

async function startDevice() {
  let app = await startStore({
    storedJson: null,
    localTime: "2027-01-15T09:10",
    services: { backend: createFakeBackend(), storage: createSlowStorage() },
  });
  const { services } = app;

  const device = {
    ...services,
    getState: () => app.store.getState(),
    dispatch: (action) => app.store.dispatch(action),
    formatLocalTime: (time) => FORMATTERS[services.clock.timeZone].format(time).replace(" ", "T"),
    getLocalTime: () => device.formatLocalTime(services.clock.getEpochMs()),
    getToday: () => device.getLocalTime().slice(0, 10),
    /** Long enough for a slow write, the request in flight and the one queued after it, in any network mode. */
    waitForResponses: () => advanceTime(WRITE_DELAY_MS + 2 * SLOW_RESPONSE_MS + 5),
    async relaunchApp() {
      services.storage.isWriting = false;
      app = await app.relaunchStore();
    },
  };
  return device;
}

function createSlowStorage() {
  const storage = Object.assign(createFakeStorage(), { nextWriteDelayMs: 0, isWriting: false });
  const { setItem } = storage;
  storage.setItem = async (key, value) => {
    const delayMs = storage.nextWriteDelayMs;
    storage.nextWriteDelayMs = 0;
    if (delayMs > 0) {
      storage.isWriting = true;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
      storage.isWriting = false;
    }
    await setItem(key, value);
  };
  return storage;
}
