import { expect, it } from "vitest";
import { HOLIDAY_TEMPLATES } from "./holidayTemplates";
import { getNextHolidayNights } from "./holidayTiming";

it.each([
  ["martinLutherKingDay", "2027-01-18"],
  ["presidentsDay", "2027-02-15"],
  ["mothersDayUk", "2027-03-07"],
  ["easterWestern", "2027-03-28"],
  ["easterOrthodox", "2027-05-02"],
  ["mothersDayUs", "2027-05-09"],
  ["memorialDay", "2027-05-31"],
  ["fathersDay", "2027-06-20"],
  ["july4", "2027-07-04"],
  ["laborDay", "2027-09-06"],
  ["columbusDay", "2027-10-11"],
  ["thanksgivingCanada", "2027-10-11"],
  ["halloween", "2027-10-31"],
  ["thanksgivingUs", "2027-11-25"],
  ["christmasEve", "2027-12-24"],
  ["christmasDay", "2027-12-25"],
  ["newYear", "2027-12-31"],
] as const)("puts %s on %s", (templateId, date) => {
  expect(getNextHolidayNights(HOLIDAY_TEMPLATES[templateId], "2027-01-01")).toEqual({ startDate: date, endDate: date });
});

it("gives Christmas Eve and Day two nights", () => {
  expect(getNextHolidayNights(HOLIDAY_TEMPLATES.christmasEveAndDay, "2027-01-01")).toEqual({
    startDate: "2027-12-24",
    endDate: "2027-12-25",
  });
});
