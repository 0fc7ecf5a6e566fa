import type { BackgroundId } from "@two-skies/core";
import { memo, type ReactElement, useId } from "react";
import { Defs, LinearGradient, Rect, Stop, Svg } from "react-native-svg";

import { BACKGROUND_THEMES } from "./backgroundThemes";

type BackgroundSceneProps = { backgroundId: BackgroundId; width: number; height: number; horizonY: number };

export const BackgroundScene = memo(function BackgroundScene({
  backgroundId,
  width,
  height,
  horizonY,
}: BackgroundSceneProps): ReactElement {
  const gradientId = useId();
  const { skyColors, groundColor } = BACKGROUND_THEMES[backgroundId];

  return (
    <Svg width={width} height={height} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={skyColors[0]} />
          <Stop offset={1} stopColor={skyColors[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={groundColor} />
      <Rect width={width} height={horizonY} fill={`url(#${gradientId})`} />
    </Svg>
  );
});
