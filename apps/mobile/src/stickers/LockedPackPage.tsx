import { LockedPackPicture, Sticker } from "@two-skies/artwork";
import type { StickerPack } from "@two-skies/core";
import { childCardStyle, childColors, ChildText, spacing, Sway } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useChildLayout } from "@/child/useChildLayout";
import type { Size } from "@/child/useContentSize";
import { StreakProgress } from "./StreakProgress";

export function LockedPackPage({ pack, size }: { pack: StickerPack; size: Size }): ReactNode {
  const { t } = useTranslation();
  const { isTablet } = useChildLayout();
  const innerWidth = size.width - 2 * spacing.md;
  const pictureSize = Math.min(innerWidth * 0.46, size.height * 0.3);
  const outlineSize = pictureSize * 0.58;

  return (
    <View style={styles.page}>
      <ChildText variant={isTablet ? "display" : "title"} role="heading" isCentered maxFontSizeMultiplier={1.6}>
        {t(`stickers.packNames.${pack.id}`)}
      </ChildText>
      <View style={styles.pictures}>
        <Sticker stickerId={pack.stickerIds[0]} size={outlineSize} isOutline />
        <Sway>
          <LockedPackPicture size={pictureSize} />
        </Sway>
        <Sticker stickerId={pack.stickerIds[1]} size={outlineSize} isOutline />
      </View>
      <ChildText variant={isTablet ? "heading" : "body"} isCentered>
        {t("stickers.unlockHint", { dayCount: pack.unlockStreak })}
      </ChildText>
      <StreakProgress lockedPack={pack} maxSize={{ width: innerWidth, height: size.height * 0.2 }} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    ...childCardStyle,
    flexGrow: 1,
    justifyContent: "space-evenly",
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: childColors.cardTint,
  },
  pictures: { flexDirection: "row", alignItems: "flex-end", justifyContent: "center" },
});
