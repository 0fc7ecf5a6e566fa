import { expect, it } from "vitest";
import { getPackingGridLayout } from "./packingGridLayout";

const PHONE_AREA = { width: 358, height: 550 };

it("gives a short list two large columns", () => {
  expect(getPackingGridLayout(5, PHONE_AREA, 92)).toEqual({ tileWidth: 174, pictureSize: 118 });
});

it("shrinks the pictures so that a short list fits a low area", () => {
  expect(getPackingGridLayout(5, { width: 304, height: 360 }, 92)).toEqual({ tileWidth: 147, pictureSize: 63 });
});

it("stops adding columns at minTileWidth", () => {
  expect(getPackingGridLayout(30, PHONE_AREA, 92)).toEqual({ tileWidth: 112, pictureSize: 62 });
});

it("has one column when large text is wider than half of the area", () => {
  expect(getPackingGridLayout(30, PHONE_AREA, 184)).toEqual({ tileWidth: 358, pictureSize: 92 });
});
