import { Sticker } from "@two-skies/artwork";
import type { StickerPack } from "@two-skies/core";
import { childCardStyle, childColors, ChildText, PopIn, spacing } from "@two-skies/ui";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { playSound } from "@/child/soundEffects";
import { useAppDispatch } from "@/store/hooks";

const CARD_DELAY_MS = 900;
const STICKER_INTERVAL_MS = 120;
const PREVIEW_STICKER_COUNT = 4;

export function NewPackCard({ pack, stickerSize }: { pack: StickerPack; stickerSize: number }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const timeoutId = setTimeout(() => dispatch(playSound("packUnlocked")), CARD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch]);

  return (
    <PopIn delayMs={CARD_DELAY_MS} style={styles.card}>
      <ChildText variant="heading" color={childColors.textOnDark} isCentered>
        {t("stickers.newPack", { pack: t(`stickers.packNames.${pack.id}`) })}
      </ChildText>
      <View style={styles.stickers}>
        {pack.stickerIds.slice(0, PREVIEW_STICKER_COUNT).map((stickerId, index) => (
          <PopIn key={stickerId} delayMs={CARD_DELAY_MS + (index + 1) * STICKER_INTERVAL_MS}>
            <Sticker stickerId={stickerId} size={stickerSize} />
          </PopIn>
        ))}
      </View>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  card: {
    ...childCardStyle,
    gap: spacing.xs,
    padding: spacing.sm,
    borderWidth: 4,
    borderColor: childColors.card,
    backgroundColor: childColors.success,
  },
  stickers: { flexDirection: "row", justifyContent: "space-evenly" },
});
