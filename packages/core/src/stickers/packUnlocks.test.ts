import { expect, it } from "vitest";
import { listUnlockablePackIds } from "./packUnlocks";

it.each([
  [2, []],
  [3, ["ocean"]],
  [6, ["ocean"]],
  [7, ["ocean", "food"]],
  [13, ["ocean", "food"]],
  [14, ["ocean", "food", "vehicles"]],
  [29, ["ocean", "food", "vehicles"]],
  [30, ["ocean", "food", "vehicles", "fantasy"]],
])("a streak of %i unlocks %j", (streakLength, expectedPackIds) => {
  expect(listUnlockablePackIds(["forest"], streakLength)).toEqual(expectedPackIds);
});

it("omits a pack that is already unlocked", () => {
  expect(listUnlockablePackIds(["forest", "ocean"], 7)).toEqual(["food"]);
});
