import { expect, it } from "vitest";
import { getNextTimestamp } from "./timestamp";

const epochMs = Date.parse("2027-01-15T12:00:00Z");

it("returns the current time when it is after every earlier timestamp", () => {
  expect(getNextTimestamp(epochMs, ["2027-01-01T00:00:00.000Z"])).toBe("2027-01-15T12:00:00.000Z");
});

it("returns 1 ms after the latest timestamp when the clock went back", () => {
  expect(getNextTimestamp(epochMs, ["2030-01-01T00:00:00.000Z"])).toBe("2030-01-01T00:00:00.001Z");
});
