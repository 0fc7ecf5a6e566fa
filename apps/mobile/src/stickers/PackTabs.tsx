import { LockedPackPicture, Sticker } from "@two-skies/artwork";
import { STICKER_PACKS, type StickerPack } from "@two-skies/core";
import { childCardStyle, childColors, ChildText, spacing, useIsLargeText } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChildButton } from "@/child/ChildButton";
import { selectedCardStyle } from "@/child/selectedCardStyle";
import { useChildLayout } from "@/child/useChildLayout";
import type { Size } from "@/child/useContentSize";
import { useAppSelector } from "@/store/hooks";
import { selectUnlockedPackIds } from "./stickerSelectors";

type Props = { selectedPack: StickerPack; size: Size; onSelect: (pack: StickerPack) => void };

export function PackTabs({ selectedPack, size, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useChildLayout();
  const isLargeText = useIsLargeText();
  const unlockedPackIds = useAppSelector(selectUnlockedPackIds);
  const pictureSize = Math.min(size.height * 0.56, size.width * 0.14);

  return (
    <View role="tablist" style={[styles.tabs, { gap: isCompact ? spacing.xs : spacing.sm }]}>
      {STICKER_PACKS.map((pack) => {
        const isUnlocked = unlockedPackIds.includes(pack.id);
        const isSelected = pack === selectedPack;
        const name = t(`stickers.packNames.${pack.id}`);
        const dayCount = pack.unlockStreak;
        return (
          <ChildButton
            key={pack.id}
            role="tab"
            aria-selected={isSelected}
            label={isUnlocked ? name : t("stickers.lockedTabLabel", { pack: name, dayCount })}
            onPress={() => onSelect(pack)}
            style={[
              styles.tab,
              { minHeight: size.height },
              isLargeText && styles.wideTab,
              isSelected && selectedCardStyle,
            ]}
          >
            {isUnlocked ? (
              <Sticker stickerId={pack.stickerIds[0]} size={pictureSize} />
            ) : (
              <LockedPackPicture size={pictureSize} />
            )}
            <ChildText variant="caption" numberOfLines={1} adjustsFontSizeToFit>
              {isUnlocked ? t(`stickers.shortPackNames.${pack.id}`) : t("stickers.lockedTab", { dayCount })}
            </ChildText>
          </ChildButton>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", flexWrap: "wrap" },
  tab: {
    ...childCardStyle,
    flexGrow: 1,
    flexBasis: 0,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 18,
    borderWidth: 2,
    borderColor: childColors.card,
  },
  wideTab: { flexBasis: "30%" },
});
