import { expect, it } from "vitest";
import { createPattern, parseCycle } from "../../test/builders";
import { getWeekendNights } from "./weekendNights";

const everyOtherWeekend = [createPattern({ kind: "custom", cycle: parseCycle("AAAABBAAAAAAAA") })];

it.each([
  ["Tuesday", "2027-01-05", "2027-01-08", "2027-01-09"],
  ["Friday", "2027-01-08", "2027-01-08", "2027-01-09"],
  ["Saturday", "2027-01-09", "2027-01-09", "2027-01-09"],
  ["Sunday", "2027-01-10", "2027-01-15", "2027-01-16"],
])("returns the coming weekend nights on a %s", (_weekday, today, startDate, endDate) => {
  expect(getWeekendNights(everyOtherWeekend, today, 0)).toEqual({ startDate, endDate });
});

it("returns the whole following weekend on a Saturday", () => {
  expect(getWeekendNights(everyOtherWeekend, "2027-01-09", 1)).toEqual({
    startDate: "2027-01-15",
    endDate: "2027-01-16",
  });
});

it("includes Sunday night when the pattern switches on Monday", () => {
  expect(getWeekendNights([createPattern()], "2027-01-05", 0).endDate).toBe("2027-01-10");
});
