import type { Home } from "@two-skies/core";
import { spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { HomeScene } from "@/child/HomeScene";
import { getHomeSceneGeometry } from "@/child/homeSceneGeometry";
import { useSkyTextColor } from "@/child/SceneBackground";
import { CheckInCelebration } from "@/stickers/CheckInCelebration";
import { useTodayMetrics } from "./useTodayMetrics";

type Props = { home: Home; isSwitching: boolean; height: number };

/** Tonight's house on the horizon. The day's sticker is on its right, above the text-to-speech button. */
export function TodayScene({ home, isSwitching, height }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const { speechButtonOffset } = useTodayMetrics();
  const arrowColor = useSkyTextColor();
  const geometry = getHomeSceneGeometry(width, height);

  return (
    <HomeScene home={home} geometry={geometry} isSwitching={isSwitching} arrowColor={arrowColor}>
      <CheckInCelebration maxSize={{ width: geometry.sideWidth - spacing.sm, height: height - speechButtonOffset }} />
    </HomeScene>
  );
}
