/** Lengths are in house widths. `symbolX` is measured from the center and `symbolY` from the ground. */
const ARRANGEMENTS = {
  /** The sun or moon rises behind the peak of the roof. */
  tall: { minSymbolSize: 0.84, maxSymbolSize: 1, symbolX: 0, symbolY: 0.5, minSideWidth: 0.46 },
  /** It rises behind the left slope, so that it and the house stay large under a low sky. */
  low: { minSymbolSize: 0.6, maxSymbolSize: 0.66, symbolX: -0.38, symbolY: 0.37, minSideWidth: 0.54 },
};

const MIN_TALL_HEIGHT = 200;

export type HomeSceneGeometry = {
  houseWidth: number;
  /** The free width on each side of the house. */
  sideWidth: number;
  symbolSize: number;
  symbolPosition: { left: number; bottom: number };
};

/** The largest house and symbol that fit `width` × `height`, in points. */
export function getHomeSceneGeometry(width: number, height: number): HomeSceneGeometry {
  const arrangement = ARRANGEMENTS[height < MIN_TALL_HEIGHT ? "low" : "tall"];
  const { minSymbolSize, maxSymbolSize, symbolX, symbolY, minSideWidth } = arrangement;
  const houseWidth = Math.min(height / (symbolY + minSymbolSize), width / (1 + 2 * minSideWidth));
  const symbolBottom = symbolY * houseWidth;
  const symbolSize = Math.min(height - symbolBottom, maxSymbolSize * houseWidth);
  return {
    houseWidth,
    sideWidth: (width - houseWidth) / 2,
    symbolSize,
    symbolPosition: { left: (width - symbolSize) / 2 + symbolX * houseWidth, bottom: symbolBottom },
  };
}
