import { impactAsync } from "expo-haptics";
import { expect, it, vi } from "vitest";
import { expoHaptics } from "./expoHaptics";

vi.mock("expo-haptics", () => ({ impactAsync: vi.fn(), ImpactFeedbackStyle: { Light: "light" } }));

it("requests a light impact", () => {
  expoHaptics.playLightImpact();

  expect(impactAsync).toHaveBeenCalledExactlyOnceWith("light");
});
