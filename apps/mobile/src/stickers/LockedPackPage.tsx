import { LockedPackPicture, Sticker } from "@two-skies/artwork";
import type { StickerId, StickerPack } from "@two-skies/core";
import { childCardStyle, childColors, ChildText, radius, spacing, Sway } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useChildLayout } from "@/child/useChildLayout";
import type { Size } from "@/child/useContentSize";
import { StreakProgress } from "./StreakProgress";

export function LockedPackPage({ pack, size }: { pack: StickerPack; size: Size }): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useChildLayout();
  const innerWidth = size.width - spacing.xl;
  const pictureSize = Math.min(innerWidth * 0.48, size.height * 0.34);

  function renderOutlines(stickerIds: StickerId[]): ReactNode {
    return (
      <View>
        {stickerIds.map((stickerId) => (
          <Sticker key={stickerId} stickerId={stickerId} size={pictureSize * 0.54} isOutline />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.page}>
      <View style={styles.preview}>
        <ChildText variant="display" role="heading" isCentered>
          {t(`stickers.packNames.${pack.id}`)}
        </ChildText>
        <View style={styles.pictures}>
          {renderOutlines(pack.stickerIds.slice(0, 2))}
          <Sway>
            <LockedPackPicture size={pictureSize} />
          </Sway>
          {renderOutlines(pack.stickerIds.slice(2, 4))}
        </View>
        <ChildText isCentered style={styles.hint}>
          {t("stickers.unlockHint", { dayCount: pack.unlockStreak })}
        </ChildText>
      </View>
      <View style={[styles.progress, !isCompact && styles.tallProgress]}>
        <StreakProgress lockedPack={pack} maxSize={{ width: innerWidth, height: size.height * 0.17 }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { ...childCardStyle, flexGrow: 1, gap: spacing.sm, padding: spacing.sm, backgroundColor: childColors.cardTint },
  preview: { flexGrow: 1, justifyContent: "space-evenly" },
  pictures: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
  hint: { paddingHorizontal: spacing.lg },
  progress: { padding: spacing.sm, borderRadius: radius.child - spacing.sm, backgroundColor: childColors.card },
  tallProgress: { paddingVertical: spacing.lg },
});
