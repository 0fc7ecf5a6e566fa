import { startStore } from "@test/startStore";
import { describe, expect, it, vi } from "vitest";
import { muteToggled } from "@/profile/profileSlice";
import { appBackgrounded } from "@/store/appEvents";

describe.each([
  ["muting", muteToggled()],
  ["leaving the app", appBackgrounded()],
])("%s", (_name, action) => {
  it("stops the effects that are playing", async () => {
    const { store, services } = await startStore();
    const stopAll = vi.spyOn(services.soundPlayer, "stopAll");

    store.dispatch(action);

    expect(stopAll).toHaveBeenCalledOnce();
  });

  it("stops speech", async () => {
    const { store, services } = await startStore();
    services.speech.isSpeaking = true;

    store.dispatch(action);

    expect(services.speech.isSpeaking).toBe(false);
  });
});
