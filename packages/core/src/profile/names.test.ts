import { expect, it } from "vitest";
import { trimNames, validateNames } from "./names";

const names = { childName: "Mia", homeAName: "Mom's house", homeBName: "Dad's house" };

it("accepts an empty child name", () => {
  expect(validateNames({ ...names, childName: "" })).toEqual({});
});

it("accepts names in any script", () => {
  expect(validateNames({ childName: "Миша", homeAName: "ママの家", homeBName: "بيت بابا" })).toEqual({});
});

it("requires both home names", () => {
  expect(validateNames({ ...names, homeAName: "", homeBName: "  " })).toEqual({
    homeAName: "required",
    homeBName: "required",
  });
});

it.each([
  [20, undefined],
  [21, "tooLong"],
])("reports a home name of %i emoji as %s", (length, expected) => {
  expect(validateNames({ ...names, homeAName: "🏠".repeat(length) }).homeAName).toBe(expected);
});

it.each([
  ["letter case", "Home", "hOME"],
  ["whitespace", "My home", " My  home "],
  ["Unicode normalization", "Pap\u00e1", "Papa\u0301"],
  ["character width", "ママ", "ﾏﾏ"],
  ["the upper case of ß", "Straße", "STRASSE"],
  ["the apostrophe", "Mom's", "Mom’s"],
])("reports home names that differ only in %s as duplicates", (_difference, homeAName, homeBName) => {
  expect(validateNames({ ...names, homeAName, homeBName })).toEqual({ homeBName: "duplicate" });
});

it("accepts home names that differ in an accent", () => {
  expect(validateNames({ ...names, homeAName: "Papa", homeBName: "Papá" })).toEqual({});
});

it("trims every name", () => {
  expect(trimNames({ childName: " Mia ", homeAName: " Mom's house", homeBName: "Dad's house\n" })).toEqual(names);
});

it("stores no child name for whitespace", () => {
  expect(trimNames({ ...names, childName: " " }).childName).toBeUndefined();
});
