import { spacing, touchTarget } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SceneBackground } from "@/child/SceneBackground";
import { useChildLayout } from "@/child/useChildLayout";
import { useMeasuredFrame } from "@/child/useMeasuredFrame";
import { selectTodayStatus } from "@/schedule/todaySelectors";
import { selectCheckInCelebrationStatus } from "@/stickers/celebrationSlice";
import { useAppSelector } from "@/store/hooks";
import { TodayCards } from "./TodayCards";
import { TodayHeader } from "./TodayHeader";
import { TodayScene } from "./TodayScene";
import { TodaySpeechButton } from "./TodaySpeechButton";
import { useTodayMetrics } from "./useTodayMetrics";

/** The scene takes the height that the cards leave, and the background's horizon follows its lower edge. */
export function TodayScreen(): ReactNode {
  const status = useAppSelector(selectTodayStatus);
  const hasCelebration = useAppSelector((state) => selectCheckInCelebrationStatus(state) !== "idle");
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isLandscape } = useChildLayout();
  const { margin, gap, answerWidth, minSceneRatio, speechButtonOffset } = useTodayMetrics();
  const minSceneHeight = height * minSceneRatio;
  const { ref: sceneRef, onLayout: measureScene, y: sceneY, height: sceneHeight } = useMeasuredFrame(minSceneHeight);
  if (status === null) return null;

  const isSwitching = status.pendingSwitchTime !== null;
  const horizonY = sceneY + sceneHeight;
  // In landscape the answer card's right corner is in front of the house, so the button takes the left one.
  const speechButtonX = isLandscape ? spacing.xs : answerWidth - touchTarget.child - spacing.xs;
  const speechButtonPosition = { top: horizonY + gap - speechButtonOffset, left: margin + speechButtonX };

  return (
    <SceneBackground horizonY={horizonY} isLeftGroundClear={isSwitching} isRightSkyClear={hasCelebration}>
      <View style={{ paddingTop: insets.top + margin / 2, paddingHorizontal: margin }}>
        <TodayHeader />
      </View>
      <View
        ref={sceneRef}
        onLayout={measureScene}
        style={[styles.scene, { flexBasis: minSceneHeight, marginTop: margin / 3 }]}
      >
        <TodayScene home={status.day.home} isSwitching={isSwitching} height={sceneHeight} />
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
        <TodaySpeechButton key={status.day.date} status={status} />
      </View>
    </SceneBackground>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1 },
  cards: { flexShrink: 1 },
  speechButton: { position: "absolute" },
});
