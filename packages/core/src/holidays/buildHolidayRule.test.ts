import { expect, it } from "vitest";
import { createHolidayRule } from "../../test/builders";
import { buildHolidayRule } from "./buildHolidayRule";
import { toHolidayDraft } from "./holidayDraft";

const stored = createHolidayRule({ anchor: { kind: "fixed_date", month: 12, day: 28 }, nightCount: 6 });
const draft = toHolidayDraft(stored, "2027-01-15");
const epochMs = Date.parse("2027-01-15T12:00:00.000Z");

it("applies a new rule from today", () => {
  expect(buildHolidayRule([], draft, "2027-01-03", epochMs).effectiveDate).toBe("2027-01-03");
});

it("applies a new rule from the first night of an occurrence in progress", () => {
  expect(buildHolidayRule([], draft, "2027-01-02", epochMs).effectiveDate).toBe("2026-12-28");
});

it("changes only the label in a rename", () => {
  expect(buildHolidayRule([stored], { ...draft, label: " Winter break " }, "2027-01-15", epochMs)).toEqual({
    ...stored,
    label: "Winter break",
  });
});

it.each([
  { anchor: { kind: "fixed_date", month: 12, day: 27 } as const },
  { startOffsetDays: -1 },
  { nightCount: 5 },
  { evenYearHome: null },
  { oddYearHome: null },
])("advances updatedAt and keeps effectiveDate for %o", (changes) => {
  expect(buildHolidayRule([stored], { ...draft, ...changes }, "2027-01-15", epochMs)).toEqual({
    ...stored,
    ...changes,
    updatedAt: "2027-01-15T12:00:00.000Z",
  });
});

it("exceeds every other updatedAt after the clock went back", () => {
  const rule = buildHolidayRule([stored], { ...draft, id: "new" }, "2026-06-01", Date.parse("2026-06-01"));

  expect(rule.updatedAt).toBe("2027-01-01T00:00:00.001Z");
});
