import { expect, it } from "vitest";
import { createHolidayRule, createOverride, createSchedule } from "../../test/builders";
import { previewOverride } from "./previewOverride";

const july = createOverride({ id: "july", label: "July", startDate: "2027-07-01", endDate: "2027-07-31" });
const visit = createOverride({
  id: "visit",
  label: "Visit",
  startDate: "2027-07-16",
  endDate: "2027-07-17",
  home: "A",
  updatedAt: "2027-01-02T00:00:00.000Z",
});
const julySchedule = createSchedule({ overrides: [july, visit] });

it("lists only the nights whose home changes", () => {
  const draft = createOverride({ startDate: "2027-01-09", endDate: "2027-01-18" });

  expect(previewOverride(createSchedule(), draft)).toMatchObject({
    changedNightCount: 3,
    changedRanges: [
      { startDate: "2027-01-09", endDate: "2027-01-10", home: "B" },
      { startDate: "2027-01-18", endDate: "2027-01-18", home: "B" },
    ],
  });
});

it("lists a night that an edit returns to the pattern", () => {
  const schedule = createSchedule({ overrides: [createOverride()] });

  expect(previewOverride(schedule, createOverride({ endDate: "2027-01-09" })).changedRanges).toEqual([
    { startDate: "2027-01-10", endDate: "2027-01-10", home: "A" },
  ]);
});

it("reports the shared nights of an override that the draft replaces", () => {
  const draft = createOverride({ startDate: "2027-07-30", endDate: "2027-08-02", home: "A" });

  expect(previewOverride(julySchedule, draft).overlaps).toEqual([
    { label: "July", startDate: "2027-07-30", endDate: "2027-07-31", isReplacedByDraft: true },
  ]);
});

it("reports a holiday that the draft replaces", () => {
  const schedule = createSchedule({ holidayRules: [createHolidayRule()] });
  const draft = createOverride({ startDate: "2027-12-20", endDate: "2027-12-27", home: "A" });

  expect(previewOverride(schedule, draft).overlaps).toMatchObject([{ label: "Christmas", isReplacedByDraft: true }]);
});

it("reports that a newer override still applies after a rename", () => {
  expect(previewOverride(julySchedule, { ...july, label: "Summer" })).toMatchObject({
    changedNightCount: 0,
    overlaps: [{ label: "Visit", isReplacedByDraft: false }],
  });
});

it("lists the nights that a change of dates takes from a newer override", () => {
  expect(previewOverride(julySchedule, { ...july, endDate: "2027-08-01" }).changedRanges).toContainEqual({
    startDate: "2027-07-16",
    endDate: "2027-07-17",
    home: "B",
  });
});
