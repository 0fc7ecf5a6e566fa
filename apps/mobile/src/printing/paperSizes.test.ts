import { expect, it } from "vitest";
import { getDefaultPaper } from "./paperSizes";

it.each([
  ["en-US", "letter"],
  ["fr-CA", "letter"],
  ["es-MX", "letter"],
  ["en-GB", "a4"],
  ["es-ES", "a4"],
  ["de", "a4"],
])("defaults to the paper of %s, which is %s", (languageTag, expected) => {
  expect(getDefaultPaper(languageTag)).toBe(expected);
});
