import { expect, it } from "vitest";
import { createOverride } from "../../test/builders";
import { countReplacedNights } from "./countReplacedNights";

const july = createOverride({ id: "july", home: "B", startDate: "2027-07-01", endDate: "2027-07-31" });
const createLater = (home) =>
  createOverride({ home, startDate: "2027-07-30", endDate: "2027-08-05", updatedAt: "2027-06-01T00:00:00.000Z" });

it("counts the nights that a later override gives to the other home", () => {
  expect(countReplacedNights([july, createLater("A")], july)).toBe(2);
});

it("counts no night under a later override at the same home", () => {
  expect(countReplacedNights([july, createLater("B")], july)).toBe(0);
});

it("counts no night of the later override", () => {
  const later = createLater("A");

  expect(countReplacedNights([july, later], later)).toBe(0);
});
