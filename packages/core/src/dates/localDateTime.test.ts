import { expect, it } from "vitest";
import { toEpochMs, toLocalDateTime } from "./localDateTime";

const cases = [
  ["2027-01-12T07:30:00Z", "America/Los_Angeles", { date: "2027-01-11", time: "23:30" }],
  ["2027-01-10T11:15:00Z", "Pacific/Auckland", { date: "2027-01-11", time: "00:15" }],
  ["2027-03-14T23:00:00Z", "America/New_York", { date: "2027-03-14", time: "19:00" }],
  ["2027-01-11T03:00:00Z", "America/St_Johns", { date: "2027-01-10", time: "23:30" }],
  ["2027-01-10T18:45:00Z", "GMT+05:30", { date: "2027-01-11", time: "00:15" }],
  ["2027-01-11T02:00:00Z", "GMT-03:00", { date: "2027-01-10", time: "23:00" }],
];

it.each(cases)("toLocalDateTime reads %s in %s", (timestamp, timeZone, expected) => {
  expect(toLocalDateTime(Date.parse(timestamp), timeZone)).toEqual(expected);
});

it.each(cases)("toEpochMs returns %s for the wall clock in %s", (timestamp, timeZone, localDateTime) => {
  expect(toEpochMs(localDateTime, timeZone)).toBe(Date.parse(timestamp));
});
