import { expect, it, vi } from "vitest";
import { clearFirebaseStorage } from "./clearFirebaseStorage";

const storedKeys = vi.hoisted(() => new Set(["two-skies/data", "firebase:authUser:api-key:[DEFAULT]"]));

vi.mock("@react-native-async-storage/async-storage", () => ({
  default: { getAllKeys: async () => [...storedKeys], removeItem: async (key) => void storedKeys.delete(key) },
}));

it("erases Firebase's session and keeps the calendar", async () => {
  await clearFirebaseStorage();

  expect([...storedKeys]).toEqual(["two-skies/data"]);
});
