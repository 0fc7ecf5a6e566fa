import { describe, expect, it } from "vitest";
import { findDailyRecord, upsertDailyRecord } from "./dailyRecords";

const records = [
  { date: "2027-01-12", value: "first" },
  { date: "2027-01-14", value: "second" },
];

describe("findDailyRecord", () => {
  it("returns the record of the date", () => {
    expect(findDailyRecord(records, "2027-01-12")).toEqual({ date: "2027-01-12", value: "first" });
  });

  it.each(["2027-01-11", "2027-01-13", "2027-01-15"])("returns undefined for %s, which has no record", (date) => {
    expect(findDailyRecord(records, date)).toBeUndefined();
  });
});

describe("upsertDailyRecord", () => {
  it.each([
    ["2027-01-11", ["new", "first", "second"]],
    ["2027-01-13", ["first", "new", "second"]],
    ["2027-01-15", ["first", "second", "new"]],
  ])("inserts %s in date order", (date, expectedValues) => {
    expect(upsertDailyRecord(records, { date, value: "new" }).map(({ value }) => value)).toEqual(expectedValues);
  });

  it("replaces the record with the same date", () => {
    const updatedRecords = upsertDailyRecord(records, { date: "2027-01-12", value: "new" });

    expect(updatedRecords.map(({ value }) => value)).toEqual(["new", "second"]);
  });

  it("does not mutate its input", () => {
    upsertDailyRecord(records, { date: "2027-01-14", value: "new" });

    expect(records.map(({ value }) => value)).toEqual(["first", "second"]);
  });
});
