/** Lengths are in house widths. `symbolX` is measured from the center and `symbolY` from the ground. */
const ARRANGEMENTS = {
  /** The sun or moon stands on the peak of the roof. */
  tall: { symbolSize: 0.78, symbolX: 0, symbolY: 0.59, sideWidth: 0.42 },
  /** It rises behind the left slope, so that it and the house stay large under a low sky. */
  low: { symbolSize: 0.6, symbolX: -0.38, symbolY: 0.37, sideWidth: 0.54 },
};

const MIN_TALL_HEIGHT = 200;

type HeroGeometry = {
  houseWidth: number;
  /** The free width on each side of the house. */
  sideWidth: number;
  symbolSize: number;
  symbolPosition: { left: number; bottom: number };
};

/** The largest house and symbol that fit `width` × `height`, in points. */
export function getHeroGeometry(width: number, height: number): HeroGeometry {
  const { symbolSize, symbolX, symbolY, sideWidth } = ARRANGEMENTS[height < MIN_TALL_HEIGHT ? "low" : "tall"];
  const houseWidth = Math.min(height / (symbolY + symbolSize), width / (1 + 2 * sideWidth));
  return {
    houseWidth,
    sideWidth: (width - houseWidth) / 2,
    symbolSize: symbolSize * houseWidth,
    symbolPosition: { left: width / 2 + (symbolX - symbolSize / 2) * houseWidth, bottom: symbolY * houseWidth },
  };
}
