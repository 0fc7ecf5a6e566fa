import { onTestFinished, vi } from "vitest";
import { createAppStore } from "@/store/createAppStore";
import { startApp } from "@/store/startApp";
import { createFakeServices, type FakeServices, type FakeServicesOptions } from "./fakes/createFakeServices";

/** Advances the fake timers and lets the listeners finish. */
export async function advanceTime(durationMs = 5) {
  await vi.advanceTimersByTimeAsync(durationMs);
}

/** Launches the store with its listeners and no screens, for logic tests. */
export function startStore(options?: FakeServicesOptions) {
  vi.useFakeTimers();
  return launchStore(createFakeServices(options));
}

async function launchStore(services: FakeServices) {
  const store = createAppStore(services);
  const stopApp = store.dispatch(startApp());
  onTestFinished(() => void vi.clearAllTimers());
  await advanceTime();

  /** Ends the process, with every pending timer, and launches again on the same device. */
  function relaunchStore() {
    stopApp();
    // clearAllTimers also rewinds the fake time.
    const nowMs = Date.now();
    vi.clearAllTimers();
    vi.setSystemTime(nowMs);
    return launchStore(services);
  }

  return { store, services, relaunchStore };
}
