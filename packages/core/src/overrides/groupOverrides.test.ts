import { expect, it } from "vitest";
import { createOverride } from "../../test/builders";
import { groupOverrides } from "./groupOverrides";

const { upcoming, past } = groupOverrides(
  [
    createOverride({ id: "next-month", startDate: "2027-02-05", endDate: "2027-02-06" }),
    createOverride({ id: "last-year", startDate: "2026-07-01", endDate: "2026-07-31" }),
    createOverride({ id: "ended-last-night", startDate: "2027-01-13", endDate: "2027-01-14" }),
    createOverride({ id: "ends-tonight", startDate: "2027-01-10", endDate: "2027-01-15" }),
  ],
  "2027-01-15",
);

it("lists an override in progress before later ones", () => {
  expect(upcoming.map(({ id }) => id)).toEqual(["ends-tonight", "next-month"]);
});

it("lists past overrides latest first", () => {
  expect(past.map(({ id }) => id)).toEqual(["ended-last-night", "last-year"]);
});
