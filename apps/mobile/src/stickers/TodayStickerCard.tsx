import { childCardStyle, childColors, ChildText, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useChildLayout } from "@/child/useChildLayout";
import type { Size } from "@/child/useContentSize";
import { SparklingSticker } from "./SparklingSticker";
import { useTodaySticker } from "./useTodaySticker";

const STICKER_DELAY_MS = 350;

export function TodayStickerCard({ size }: { size: Size }): ReactNode {
  const { isCompact } = useChildLayout();
  const sticker = useTodaySticker();
  if (!sticker) return null;
  const textHeight = isCompact ? 66 : 90;
  const pictureSize = Math.min(size.width, size.height - textHeight) - spacing.md;

  return (
    <View style={styles.card}>
      <SparklingSticker stickerId={sticker.stickerId} size={pictureSize} delayMs={STICKER_DELAY_MS} />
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
});
