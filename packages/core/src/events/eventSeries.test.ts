import { expect, it } from "vitest";
import { getSeriesPage } from "./eventSeries";

const TODAY = "2027-01-15";
const weekly = { date: "2027-01-07", frequency: "weekly" } as const;

it("starts page 0 with the next date", () => {
  expect(getSeriesPage(weekly, TODAY, 0).dates[0]).toBe("2027-01-21");
});

it("starts the next page 12 dates later", () => {
  expect(getSeriesPage(weekly, TODAY, 1).dates[0]).toBe("2027-04-15");
});

it("pages back as far as the first date", () => {
  expect(getSeriesPage(weekly, TODAY, -1)).toEqual({
    dates: ["2027-01-07", "2027-01-14"],
    hasPrevious: false,
    hasNext: true,
  });
});

it("includes an occurrence on endDate", () => {
  expect(getSeriesPage({ ...weekly, frequency: "biweekly", endDate: "2027-02-04" }, TODAY, 0)).toEqual({
    dates: ["2027-01-21", "2027-02-04"],
    hasPrevious: true,
    hasNext: false,
  });
});

it("shows the last dates of a series that has ended", () => {
  expect(getSeriesPage({ ...weekly, endDate: "2027-01-14" }, "2029-01-01", 0).dates).toEqual([
    "2027-01-07",
    "2027-01-14",
  ]);
});

it("moves a yearly February 29 to the 28th in a common year", () => {
  expect(getSeriesPage({ date: "2024-02-29", frequency: "yearly", endDate: "2028-12-31" }, TODAY, 0).dates).toEqual([
    "2027-02-28",
    "2028-02-29",
  ]);
});
