import { childCardStyle, childColors, ChildText, PopIn, spacing, useAnnouncement } from "@two-skies/ui";
import { router, useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ChildButton } from "@/child/ChildButton";
import { playSound } from "@/child/soundEffects";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { checkInCelebrationEnded, checkInCelebrationStarted, selectCheckInCelebrationStatus } from "./celebrationSlice";
import { SparklingSticker } from "./SparklingSticker";
import { useTodaySticker } from "./useTodaySticker";

const NARROW_WIDTH = 110;

/** Presents the day's sticker from the first time that its screen is focused after a check-in until that screen is left. */
export function CheckInCelebration({ width }: { width: number }): ReactNode {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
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
  const textProps = { isCentered: true, maxFontSizeMultiplier: 1.1, style: width < NARROW_WIDTH && styles.narrowText };

  return (
    <ChildButton
      label={sticker.description}
      onPress={() => router.navigate("/stickers")}
      style={[styles.button, { width }]}
    >
      <SparklingSticker stickerId={sticker.stickerId} size={width * 0.85} />
      <PopIn delayMs={150} style={styles.caption}>
        <ChildText variant="label" {...textProps}>
          {sticker.headline}
        </ChildText>
        {sticker.nextPackText !== undefined && (
          <ChildText variant="caption" color={childColors.textMuted} {...textProps}>
            {sticker.nextPackText}
          </ChildText>
        )}
      </PopIn>
    </ChildButton>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center" },
  caption: { ...childCardStyle, maxWidth: "100%", paddingHorizontal: 6, paddingVertical: spacing.xs, borderRadius: 14 },
  narrowText: { fontSize: 12 },
});
