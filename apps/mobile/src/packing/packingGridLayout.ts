import type { Size } from "@/child/useContentSize";

export const TILE_GAP = 10;
const MIN_COLUMN_COUNT = 2;
const MAX_TILE_WIDTH = 390;
/** A tile may be this much wider than tall before another column is added. */
const MAX_TILE_ASPECT_RATIO = 1.4;
const PICTURE_WIDTH_RATIO = 0.68;
/** Smaller, so that a part of the next row shows that the list goes on. */
const SCROLLING_PICTURE_WIDTH_RATIO = 0.56;
/** The name, padding and border of a tile. */
const TILE_CHROME_HEIGHT = 50;

/** Uses the fewest columns with which `itemCount` tiles fit `area`. At `minTileWidth`, a longer list scrolls. */
export function getPackingGridLayout(
  itemCount: number,
  area: Size,
  minTileWidth: number,
): { tileWidth: number; pictureSize: number } {
  const getTileWidth = (columnCount: number): number => Math.floor((area.width + TILE_GAP) / columnCount) - TILE_GAP;
  const getTileHeight = (columnCount: number): number =>
    (area.height + TILE_GAP) / Math.ceil(itemCount / columnCount) - TILE_GAP;
  const doTilesFit = (columnCount: number): boolean =>
    getTileWidth(columnCount) <= Math.min(getTileHeight(columnCount) * MAX_TILE_ASPECT_RATIO, MAX_TILE_WIDTH);

  // Large text leaves room for one tile in a row, whose picture need not grow with it.
  if (getTileWidth(MIN_COLUMN_COUNT) < minTileWidth) {
    return { tileWidth: area.width, pictureSize: Math.floor(minTileWidth / 2) };
  }

  let columnCount = MIN_COLUMN_COUNT;
  while (!doTilesFit(columnCount) && getTileWidth(columnCount + 1) >= minTileWidth) columnCount += 1;

  const tileWidth = getTileWidth(columnCount);
  const pictureSize = doTilesFit(columnCount)
    ? Math.min(tileWidth * PICTURE_WIDTH_RATIO, getTileHeight(columnCount) - TILE_CHROME_HEIGHT)
    : tileWidth * SCROLLING_PICTURE_WIDTH_RATIO;
  return { tileWidth, pictureSize: Math.floor(pictureSize) };
}
