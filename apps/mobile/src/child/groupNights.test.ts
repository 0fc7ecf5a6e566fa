import { expect, it } from "vitest";
import { groupNights } from "./groupNights";

/** The calendar reaches the end of the 24th month after this one. */
const NIGHT_COUNTS = Array.from({ length: 762 }, (_, index) => index + 1);

it.each([
  [1, [1]],
  [7, [1, 2, 3, 4, 5, 6, 7]],
  [8, [5, 6, 7, 8]],
  [23, [5, 10, 15, 20, 21, 22, 23]],
  [45, [10, 20, 30, 40, 45]],
  [300, [50, 100, 150, 200, 250, 300]],
  [365, [100, 200, 300, 365]],
])("counts %i nights as %j", (nightCount, expected) => {
  expect(groupNights(nightCount).map(({ lastNight }) => lastNight)).toEqual(expected);
});

it("counts every night exactly once", () => {
  const totals = NIGHT_COUNTS.map((nightCount) =>
    groupNights(nightCount).reduce((total, { firstNight, lastNight }) => total + lastNight - firstNight + 1, 0),
  );

  expect(totals).toEqual(NIGHT_COUNTS);
});

it("returns at most seven groups", () => {
  expect(Math.max(...NIGHT_COUNTS.map((nightCount) => groupNights(nightCount).length))).toBe(7);
});
