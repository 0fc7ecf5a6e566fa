import { expect, it } from "vitest";
import { getHeroGeometry } from "./heroGeometry";

const HERO_SIZES = [
  [320, 125],
  [320, 210],
  [390, 177],
  [390, 400],
  [820, 520],
  [1180, 230],
];

it.each(HERO_SIZES)("keeps the symbol inside a hero of %i × %i", (width, height) => {
  const { symbolPosition, symbolSize } = getHeroGeometry(width, height);

  expect(Math.round(symbolPosition.bottom + symbolSize)).toBeLessThanOrEqual(height);
});

it.each(HERO_SIZES)("leaves room for the sticker beside the house in a hero of %i × %i", (width, height) => {
  expect(getHeroGeometry(width, height).sideWidth).toBeGreaterThan(72);
});
