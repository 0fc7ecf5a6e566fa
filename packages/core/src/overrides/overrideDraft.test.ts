import { describe, expect, it } from "vitest";
import { createOverride, createSchedule } from "../../test/builders";
import { buildOverride, getOverrideDraftHome } from "./overrideDraft";

describe("getOverrideDraftHome", () => {
  it.each([
    ["home B for nights at home A", "2027-01-08", "2027-01-09", "B"],
    ["home A for nights at home B", "2027-01-15", "2027-01-16", "A"],
    ["the home that changes more nights", "2027-01-10", "2027-01-12", "A"],
    ["the home that changes the first night on a tie", "2027-01-10", "2027-01-11", "B"],
  ])("suggests %s", (_description, startDate, endDate, expectedHome) => {
    expect(getOverrideDraftHome(createSchedule(), { id: "new", label: "", startDate, endDate })).toBe(expectedHome);
  });

  it("keeps a chosen home that changes nothing", () => {
    expect(getOverrideDraftHome(createSchedule(), createOverride({ home: "A" }))).toBe("A");
  });
});

describe("buildOverride", () => {
  const stored = createOverride();
  const schedule = createSchedule({
    overrides: [stored, createOverride({ id: "later", updatedAt: "2027-01-05T00:00:00.000Z" })],
  });
  const epochMs = Date.parse("2027-01-06T00:00:00.000Z");

  it.each([{ startDate: "2027-01-08" }, { endDate: "2027-01-11" }, { home: "A" as const }])(
    "advances updatedAt for %o",
    (changes) => {
      expect(buildOverride(schedule, { ...stored, ...changes }, epochMs).updatedAt).toBe("2027-01-06T00:00:00.000Z");
    },
  );

  it.each([{ label: "Snow trip" }, { startTime: "15:00" }, { endTime: "08:00" }])(
    "keeps updatedAt for %o",
    (changes) => {
      expect(buildOverride(schedule, { ...stored, ...changes }, epochMs).updatedAt).toBe("2027-01-01T00:00:00.000Z");
    },
  );

  it("exceeds every other updatedAt after the clock went back", () => {
    expect(buildOverride(schedule, { ...stored, home: "A" }, Date.parse("2026-06-01")).updatedAt).toBe(
      "2027-01-05T00:00:00.001Z",
    );
  });

  it("trims the label", () => {
    expect(buildOverride(schedule, { ...stored, label: "  Snow trip " }, epochMs).label).toBe("Snow trip");
  });
});
