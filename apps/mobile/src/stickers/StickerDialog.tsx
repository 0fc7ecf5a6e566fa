import { Sticker } from "@two-skies/artwork";
import type { StickerId } from "@two-skies/core";
import { childCardStyle, childColors, ChildText, parentColors, PopIn, spacing, useFontScale } from "@two-skies/ui";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { ChildButton } from "@/child/ChildButton";
import { RoundButton } from "@/child/RoundButton";
import { SparklingSticker } from "./SparklingSticker";

const CLOSE_BUTTON_SIZE = 64;
/** Until then no tap closes the dialog, so that a double tap on a sticker leaves it open. */
const CLOSE_DELAY_MS = 400;

type Props = { stickerId: StickerId; title: string; count: number; onPress: () => void; onClose: () => void };

/** Shows one sticker large. Open while it is mounted. */
export function StickerDialog({ stickerId, title, count, onPress, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  const pictureSize = Math.min(width * 0.72, (height * 0.4) / fontScale);
  const caption = count > 0 ? t("stickers.ownedCount", { count }) : t("stickers.unearnedHint");
  const [canClose, setCanClose] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setCanClose(true), CLOSE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={styles.dialog}>
        {canClose && <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />}
        <ChildButton label={title} accessibilityHint={caption} onPress={onPress} style={styles.card}>
          {count > 0 ? (
            <SparklingSticker stickerId={stickerId} size={pictureSize} />
          ) : (
            <Sticker stickerId={stickerId} size={pictureSize} isOutline />
          )}
          <ChildText variant={count > 0 ? "display" : "title"} isCentered>
            {title}
          </ChildText>
          <ChildText color={childColors.textMuted} isCentered>
            {caption}
          </ChildText>
        </ChildButton>
        <View style={styles.closeButtonSlot}>
          {canClose && (
            <PopIn>
              <RoundButton icon="close" label={t("common.close")} size={CLOSE_BUTTON_SIZE} onPress={onClose} />
            </PopIn>
          )}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.md,
    backgroundColor: parentColors.backdrop,
  },
  card: {
    ...childCardStyle,
    width: "100%",
    maxWidth: 560,
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.lg,
    backgroundColor: childColors.cardTint,
  },
  closeButtonSlot: { height: CLOSE_BUTTON_SIZE },
});
