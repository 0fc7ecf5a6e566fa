import { childCardStyle, childColors, ChildText, spacing, useChildFontSizes } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Size } from "@/child/useContentSize";
import { SparklingSticker } from "./SparklingSticker";
import { useTodaySticker } from "./useTodaySticker";

const STICKER_DELAY_MS = 350;
/** A wider card has its text beside the sticker. */
const MIN_ROW_ASPECT_RATIO = 2;
const LINE_HEIGHT_RATIO = 1.25;

export function TodayStickerCard({ size }: { size: Size }): ReactNode {
  const fontSizes = useChildFontSizes();
  const sticker = useTodaySticker();
  if (!sticker) return null;
  const textHeight = (fontSizes.heading + fontSizes.title + fontSizes.body) * LINE_HEIGHT_RATIO;
  const isWide = size.width > size.height * MIN_ROW_ASPECT_RATIO;
  const pictureSize = Math.min(size.width, isWide ? size.height : size.height - textHeight) - spacing.md;

  return (
    <View style={[styles.card, isWide && styles.wideCard]}>
      <SparklingSticker stickerId={sticker.stickerId} size={pictureSize} delayMs={STICKER_DELAY_MS} />
      <View style={styles.text}>
        <ChildText variant="heading" color={childColors.success} isCentered>
          {sticker.headline}
        </ChildText>
        <ChildText variant="title" isCentered>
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
  wideCard: { flexDirection: "row", gap: spacing.lg },
  text: { flexShrink: 1 },
});
