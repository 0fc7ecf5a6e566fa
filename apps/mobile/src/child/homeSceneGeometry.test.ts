import { expect, it } from "vitest";
import { getHomeSceneGeometry } from "./homeSceneGeometry";

const SCENE_SIZES = [
  [320, 125],
  [320, 210],
  [390, 177],
  [390, 400],
  [820, 520],
  [1180, 230],
];

it.each(SCENE_SIZES)("keeps the symbol inside a scene of %i × %i", (width, height) => {
  const { symbolPosition, symbolSize } = getHomeSceneGeometry(width, height);

  expect(Math.round(symbolPosition.bottom + symbolSize)).toBeLessThanOrEqual(height);
});

it.each(SCENE_SIZES)("leaves room for the sticker beside the house in a scene of %i × %i", (width, height) => {
  expect(getHomeSceneGeometry(width, height).sideWidth).toBeGreaterThan(72);
});
