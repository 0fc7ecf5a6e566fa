import { Sticker } from "@two-skies/artwork";
import type { StickerId } from "@two-skies/core";
import { childColors, ChildText, radius, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChildButton } from "@/child/ChildButton";
import type { Size } from "@/child/useContentSize";
import { useAppSelector } from "@/store/hooks";
import { SparklingSticker } from "./SparklingSticker";
import { selectStickerCounts, selectTodayStickerId } from "./stickerSelectors";

type Props = { stickerId: StickerId; size: Size; onPress: () => void };

/** The day's sticker sparkles, an unearned one is an outline, and duplicates have a count. */
export function StickerCell({ stickerId, size, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const count = useAppSelector((state) => selectStickerCounts(state)[stickerId] ?? 0);
  const isTodaySticker = useAppSelector(selectTodayStickerId) === stickerId;
  const pictureSize = Math.min(size.width, size.height);
  const label =
    count > 0
      ? t("stickers.earnedLabel", { count, name: t(`stickers.names.${stickerId}`) })
      : t("stickers.unearnedLabel");

  return (
    <ChildButton label={label} onPress={onPress} style={[styles.cell, size]}>
      <View style={[styles.cell, { width: pictureSize, height: pictureSize }]}>
        {isTodaySticker ? (
          <SparklingSticker stickerId={stickerId} size={pictureSize} />
        ) : (
          <Sticker stickerId={stickerId} size={pictureSize * 0.92} isOutline={count === 0} />
        )}
        {count > 1 && (
          <View style={styles.badge}>
            <ChildText variant="label" color={childColors.textOnDark}>
              ×{count}
            </ChildText>
          </View>
        )}
      </View>
    </ChildButton>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: "center", justifyContent: "center" },
  badge: {
    position: "absolute",
    right: 0,
    bottom: spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: childColors.card,
    backgroundColor: childColors.success,
  },
});
