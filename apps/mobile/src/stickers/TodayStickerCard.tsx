import { childCardStyle, childColors, ChildText, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useChildLayout } from "@/child/useChildLayout";
import { SparklingSticker } from "./SparklingSticker";
import { useTodaySticker } from "./useTodaySticker";

const STICKER_DELAY_MS = 350;

export function TodayStickerCard({ pictureSize }: { pictureSize: number }): ReactNode {
  const { isCompact, isTablet } = useChildLayout();
  const hasLargeText = useWindowDimensions().fontScale > 1.2;
  const sticker = useTodaySticker();
  if (!sticker) return null;
  const phoneNameVariant = isCompact ? "heading" : "title";

  return (
    <View style={[styles.card, !hasLargeText && styles.row]}>
      <SparklingSticker stickerId={sticker.stickerId} size={pictureSize} delayMs={STICKER_DELAY_MS} />
      <View style={styles.text}>
        <ChildText variant={isTablet ? "title" : "bodyBold"} color={childColors.success} isCentered>
          {sticker.headline}
        </ChildText>
        <ChildText variant={isTablet ? "display" : phoneNameVariant} isCentered maxFontSizeMultiplier={1.6}>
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
    columnGap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: childColors.cardTint,
  },
  row: { flexDirection: "row" },
  text: { flexShrink: 1, gap: 2 },
});
