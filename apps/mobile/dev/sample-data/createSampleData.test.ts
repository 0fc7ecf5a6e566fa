import { countUtf8Bytes, EMPTY_DEVICE_STATE, LIMITS, parseStoredData, serializeStoredData } from "@two-skies/core";
import { expect, it } from "vitest";
import { createSampleData } from "./createSampleData";
import { SAMPLE_DAY_COUNTS } from "./sampleSizes";

const createStoredData = (dayCount) => ({
  calendar: createSampleData({ today: "2027-01-15", dayCount }),
  device: EMPTY_DEVICE_STATE,
});

it.each(Object.entries(SAMPLE_DAY_COUNTS))("reads the %s sample back unchanged", (_name, dayCount) => {
  const data = createStoredData(dayCount);

  expect(parseStoredData(serializeStoredData(data))).toEqual({ ok: true, data });
});

it("fits 15 years at the record limits into one stored value", () => {
  expect(countUtf8Bytes(serializeStoredData(createStoredData(5479)))).toBeLessThan(LIMITS.storedDataBytes);
});
