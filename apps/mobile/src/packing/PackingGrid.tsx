import { useFontScale, useSizeClass } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useChildLayout } from "@/child/useChildLayout";
import { useContentSize } from "@/child/useContentSize";
import { getPackingGridLayout, TILE_GAP } from "./packingGridLayout";
import { PACKING_PROGRESS_HEIGHTS } from "./PackingProgress";
import type { PackingChecklist } from "./packingSelectors";
import { PackingTile } from "./PackingTile";

export const MAX_GRID_WIDTH = 860;

export function PackingGrid({ checklist: { items, uncheckedItems } }: { checklist: PackingChecklist }): ReactNode {
  const fontScale = useFontScale();
  const { isTablet } = useChildLayout();
  const footerHeight = PACKING_PROGRESS_HEIGHTS[useSizeClass()];
  const area = useContentSize({ maxContentWidth: MAX_GRID_WIDTH, footerHeight });
  const minTileWidth = (isTablet ? 150 : 92) * fontScale;
  const { tileWidth, pictureSize } = getPackingGridLayout(items.length, area, minTileWidth);

  return (
    <View style={styles.grid}>
      {items.map((item) => (
        <PackingTile
          key={item.id}
          item={item}
          isChecked={!uncheckedItems.includes(item)}
          width={tileWidth}
          pictureSize={pictureSize}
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
