import { spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SceneBackground } from "@/child/SceneBackground";
import { selectCheckInCelebrationStatus } from "@/stickers/celebrationSlice";
import { useAppSelector } from "@/store/hooks";
import { HomeHero } from "./HomeHero";
import { TodayCards } from "./TodayCards";
import { TodayHeader } from "./TodayHeader";
import { selectTodayStatus } from "./todaySelectors";
import { TodaySpeechButton } from "./TodaySpeechButton";
import { useMeasuredFrame } from "./useMeasuredFrame";
import { useTodayMetrics } from "./useTodayMetrics";

/** The hero takes the height that the cards leave, and the scene's horizon follows its lower edge. */
export function TodayScreen(): ReactNode {
  const status = useAppSelector(selectTodayStatus);
  const hasCelebration = useAppSelector((state) => selectCheckInCelebrationStatus(state) !== "idle");
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { margin, gap, answerWidth, minHeroRatio, speechButtonOffset } = useTodayMetrics();
  const minHeroHeight = height * minHeroRatio;
  const { ref: heroRef, onLayout: measureHero, y: heroY, height: heroHeight } = useMeasuredFrame(minHeroHeight);
  if (status === null) return null;

  const isSwitching = status.pendingSwitchTime !== null;
  const horizonY = heroY + heroHeight;
  const speechButtonPosition = {
    top: horizonY + gap - speechButtonOffset,
    right: width - margin - answerWidth + spacing.xs,
  };

  return (
    <SceneBackground horizonY={horizonY} isLeftGroundClear={isSwitching} isRightSkyClear={hasCelebration}>
      <View style={{ paddingTop: insets.top + margin / 2, paddingHorizontal: margin }}>
        <TodayHeader />
      </View>
      <View
        ref={heroRef}
        onLayout={measureHero}
        style={[styles.hero, { flexBasis: minHeroHeight, marginTop: margin / 3 }]}
      >
        <HomeHero home={status.day.home} isSwitching={isSwitching} height={heroHeight} />
      </View>
      <View
        style={[
          styles.cards,
          { paddingTop: gap, paddingHorizontal: margin, paddingBottom: Math.max(insets.bottom + spacing.sm, margin) },
        ]}
      >
        <TodayCards key={status.day.date} status={status} />
      </View>
      <View style={[styles.speechButton, speechButtonPosition]}>
        <TodaySpeechButton status={status} />
      </View>
    </SceneBackground>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  cards: { flexShrink: 1 },
  speechButton: { position: "absolute" },
});
