import { childCardStyle, childColors, ChildText, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useChildLayout } from "@/child/useChildLayout";
import { SparklingSticker } from "./SparklingSticker";
import { useTodaySticker } from "./useTodaySticker";

const STICKER_DELAY_MS = 350;

export function TodayStickerCard({ pictureSize }: { pictureSize: number }): ReactNode {
  const { isCompact, isLandscape } = useChildLayout();
  const { fontScale } = useWindowDimensions();
  const sticker = useTodaySticker();
  if (!sticker) return null;
  const isRow = (isCompact || isLandscape) && fontScale <= 1;

  return (
    <View style={[styles.card, isRow && styles.row]}>
      <SparklingSticker stickerId={sticker.stickerId} size={pictureSize} delayMs={STICKER_DELAY_MS} />
      <View style={styles.text}>
        <ChildText variant={isCompact ? "bodyBold" : "heading"} color={childColors.success} isCentered>
          {sticker.headline}
        </ChildText>
        <ChildText variant={isCompact ? "heading" : "display"} isCentered maxFontSizeMultiplier={isCompact ? 2 : 1.2}>
          {sticker.name}
        </ChildText>
        {sticker.nextPackText !== undefined && (
          <ChildText color={childColors.textMuted} isCentered>
            {sticker.nextPackText}
          </ChildText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    ...childCardStyle,
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.sm,
    backgroundColor: childColors.cardTint,
  },
  row: { flexDirection: "row", justifyContent: "space-evenly" },
  text: { flexShrink: 1 },
});
