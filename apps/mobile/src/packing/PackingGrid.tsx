import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useChildLayout } from "@/child/useChildLayout";
import type { PackingChecklist } from "./packingSelectors";
import { PackingTile } from "./PackingTile";

export const MAX_GRID_WIDTH = 860;
const TILE_GAP = 10;
const LARGE_FONT_SCALE = 1.3;
const MAX_PICTURE_HEIGHT_RATIO = 0.16;

/** A short list gets fewer and larger tiles, and so does large text. */
export function PackingGrid({ checklist: { items, uncheckedItems } }: { checklist: PackingChecklist }): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const { isCompact, isTablet, margin } = useChildLayout();
  const hasLargeTiles = items.length <= (isCompact ? 4 : 6) || fontScale > LARGE_FONT_SCALE;
  const [largeColumnCount, smallColumnCount] = isTablet ? [3, 4] : [2, 3];
  const columnCount = hasLargeTiles ? largeColumnCount : smallColumnCount;
  const gridWidth = Math.min(width, MAX_GRID_WIDTH) - 2 * margin;
  const tileWidth = Math.floor((gridWidth + TILE_GAP) / columnCount) - TILE_GAP;

  return (
    <View style={styles.grid}>
      {items.map((item) => (
        <PackingTile
          key={item.id}
          item={item}
          isChecked={!uncheckedItems.includes(item)}
          width={tileWidth}
          pictureSize={Math.min(tileWidth * 0.66, height * MAX_PICTURE_HEIGHT_RATIO)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "center",
    gap: TILE_GAP,
  },
});
