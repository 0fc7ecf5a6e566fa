import type { StickerId, StickerPack } from "@two-skies/core";
import { CheckBadge, childCardStyle, childColors, ChildText, spacing, useChildFontSizes } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Size } from "@/child/useContentSize";
import { useAppSelector } from "@/store/hooks";
import { StickerCell } from "./StickerCell";
import { selectEarnedCount } from "./stickerSelectors";

const PADDING = spacing.sm;

type Props = { pack: StickerPack; size: Size; onPressSticker: (stickerId: StickerId) => void };

export function PackPage({ pack, size, onPressSticker }: Props): ReactNode {
  const { t } = useTranslation();
  const fontSizes = useChildFontSizes();
  const earnedCount = useAppSelector((state) => selectEarnedCount(state, pack));
  const total = pack.stickerIds.length;
  const headerHeight = fontSizes.title + spacing.md;
  const gridWidth = size.width - 2 * PADDING;
  const gridHeight = size.height - 2 * PADDING - headerHeight;
  const columnCount = gridWidth > gridHeight ? 4 : 3;
  const cellSize = {
    width: Math.floor(gridWidth / columnCount),
    height: Math.floor(gridHeight / (total / columnCount)),
  };

  return (
    <View style={styles.page}>
      <View style={[styles.header, { minHeight: headerHeight }]}>
        <ChildText variant="title" role="heading">
          {t(`stickers.packNames.${pack.id}`)}
        </ChildText>
        <View style={styles.count}>
          {earnedCount === total && <CheckBadge size={fontSizes.heading} />}
          <ChildText variant="bodyBold">{t("stickers.earnedCount", { earnedCount, total })}</ChildText>
        </View>
      </View>
      <View style={styles.grid}>
        {pack.stickerIds.map((stickerId) => (
          <StickerCell
            key={stickerId}
            stickerId={stickerId}
            size={cellSize}
            onPress={() => onPressSticker(stickerId)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...childCardStyle, flexGrow: 1, padding: PADDING, backgroundColor: childColors.cardTint },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.sm,
  },
  count: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  grid: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
