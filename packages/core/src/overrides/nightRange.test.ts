import { describe, expect, it } from "vitest";
import { moveFirstNight, validateNightRange } from "./nightRange";

describe("validateNightRange", () => {
  it("refuses a range that ends before it starts", () => {
    expect(validateNightRange({ startDate: "2027-01-15", endDate: "2027-01-14" })).toBe("endsBeforeStart");
  });

  it("accepts one night", () => {
    expect(validateNightRange({ startDate: "2027-01-15", endDate: "2027-01-15" })).toBeUndefined();
  });

  it("accepts 366 nights", () => {
    expect(validateNightRange({ startDate: "2027-01-15", endDate: "2028-01-15" })).toBeUndefined();
  });

  it("refuses 367 nights", () => {
    expect(validateNightRange({ startDate: "2027-01-15", endDate: "2028-01-16" })).toBe("tooManyNights");
  });
});

describe("moveFirstNight", () => {
  const weekend = { startDate: "2027-01-15", endDate: "2027-01-17" };

  it("keeps the last night when the first night is not after it", () => {
    expect(moveFirstNight(weekend, "2027-01-17")).toEqual({ startDate: "2027-01-17", endDate: "2027-01-17" });
  });

  it("keeps the number of nights when the first night passes the last", () => {
    expect(moveFirstNight(weekend, "2027-02-26")).toEqual({ startDate: "2027-02-26", endDate: "2027-02-28" });
  });

  it("turns an inverted range into one night", () => {
    const invertedRange = { startDate: "2027-01-15", endDate: "2027-01-10" };

    expect(moveFirstNight(invertedRange, "2027-01-12")).toEqual({ startDate: "2027-01-12", endDate: "2027-01-12" });
  });
});
