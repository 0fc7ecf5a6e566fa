import {
  childCardStyle,
  childColors,
  ChildText,
  PopIn,
  spacing,
  useAnnouncement,
  useChildFontSizes,
  useFontScale,
  useIsLargeText,
} from "@two-skies/ui";
import { router, useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ChildButton } from "@/child/ChildButton";
import { playSound } from "@/child/soundEffects";
import type { Size } from "@/child/useContentSize";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { checkInCelebrationEnded, checkInCelebrationStarted, selectCheckInCelebrationStatus } from "./celebrationSlice";
import { SparklingSticker } from "./SparklingSticker";
import { useTodaySticker } from "./useTodaySticker";

const MAX_STICKER_SIZE = 170;
const LINE_HEIGHT_RATIO = 1.1;

/** Presents the day's sticker from the first time that its screen is focused after a check-in until that screen is left. */
export function CheckInCelebration({ maxSize }: { maxSize: Size }): ReactNode {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const fontSizes = useChildFontSizes();
  const fontScale = useFontScale();
  const hasCaption = !useIsLargeText();
  const status = useAppSelector(selectCheckInCelebrationStatus);
  const todaySticker = useTodaySticker();
  const sticker = status === "visible" ? todaySticker : undefined;

  useAnnouncement(sticker?.description);
  useEffect(() => {
    if (isFocused && status === "pending") {
      dispatch(checkInCelebrationStarted());
      dispatch(playSound("sticker"));
    }
    if (!isFocused && status === "visible") dispatch(checkInCelebrationEnded());
  }, [dispatch, isFocused, status]);

  if (!sticker) return null;

  const lineHeight = fontSizes.caption * LINE_HEIGHT_RATIO;
  const textProps = { isCentered: true, style: { fontSize: fontSizes.caption, lineHeight } };
  // The headline can wrap to a second line.
  const lineCount = sticker.nextPackText === undefined ? 2 : 3;
  const captionHeight = hasCaption ? lineCount * lineHeight * fontScale + 2 * spacing.xs : 0;
  const stickerSize = Math.min(maxSize.width, maxSize.height - captionHeight, MAX_STICKER_SIZE);

  return (
    <ChildButton
      label={sticker.description}
      onPress={() => router.navigate("/stickers")}
      style={[styles.button, { maxWidth: maxSize.width }]}
    >
      <SparklingSticker stickerId={sticker.stickerId} size={stickerSize} />
      {hasCaption && (
        <PopIn delayMs={150} style={[styles.caption, { paddingHorizontal: fontSizes.caption * 0.6 }]}>
          <ChildText variant="label" {...textProps}>
            {sticker.headline}
          </ChildText>
          {sticker.nextPackText !== undefined && (
            <ChildText variant="caption" color={childColors.textMuted} {...textProps}>
              {sticker.nextPackText}
            </ChildText>
          )}
        </PopIn>
      )}
    </ChildButton>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "center", alignItems: "center" },
  caption: { ...childCardStyle, maxWidth: "100%", paddingVertical: spacing.xs, borderRadius: 14 },
});
