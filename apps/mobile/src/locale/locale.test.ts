import { describe, expect, it } from "vitest";
import { createDateFormatter } from "./createDateFormatter";
import { findDeviceLanguage, getLanguageTag } from "./languageTags";

describe("findDeviceLanguage", () => {
  it("returns the first device language that the app has", () => {
    expect(findDeviceLanguage(["nl-BE", "fr-BE", "en-US"])).toBe("fr");
  });

  it("returns English when the app has none of them", () => {
    expect(findDeviceLanguage(["ja-JP"])).toBe("en");
  });
});

describe("getLanguageTag", () => {
  it("keeps the region that the device lists for the language", () => {
    expect(getLanguageTag("en", ["de-DE", "en-GB"])).toBe("en-GB");
  });

  it("takes the region of the first device language otherwise", () => {
    expect(getLanguageTag("en", ["zh-Hant-HK"])).toBe("en-HK");
  });
});

describe("createDateFormatter", () => {
  const today = "2027-01-15";

  it.each([
    ["en-US", "Friday, January 15"],
    ["fr-FR", "vendredi 15 janvier"],
    ["de-DE", "Freitag, 15. Januar"],
  ])("writes a date for %s", (languageTag, expected) => {
    expect(createDateFormatter(languageTag, null, today).formatDate(today, "long")).toBe(expected);
  });

  it("writes a Gregorian year in a region with another calendar", () => {
    expect(createDateFormatter("th-TH", null, today).formatDate(today, "monthWithYear")).toContain("2027");
  });

  it("follows the device's 24-hour setting", () => {
    expect(createDateFormatter("en-US", true, today).formatTime("17:00")).toBe("17:00");
  });

  it("adds the year to a date of another year", () => {
    expect(createDateFormatter("en-US", null, today).formatDateInContext("2026-12-28", "monthDay")).toBe(
      "Dec 28, 2026",
    );
  });
});
