import type { BackgroundId } from "@two-skies/core";
import { memo, type ReactElement, useId } from "react";
import { Defs, G, LinearGradient, Path, Rect, Stop, Svg } from "react-native-svg";

import { BACKGROUND_THEMES } from "./backgroundThemes";
import { buildForegroundPath } from "./buildLayerPath";
import type { SceneDefinition } from "./sceneDefinition";
import { SceneLayers } from "./SceneLayers";
import { computeSceneLayout, type SceneSize } from "./sceneLayout";
import { type SceneClearance, SceneMotifs } from "./SceneMotifs";
import { CANDY_SCENE } from "./scenes/candyScene";
import { CARS_SCENE } from "./scenes/carsScene";
import { CLOUDS_SCENE } from "./scenes/cloudsScene";
import { DINOSAURS_SCENE } from "./scenes/dinosaursScene";
import { FLOWERS_SCENE } from "./scenes/flowersScene";
import { JUNGLE_SCENE } from "./scenes/jungleScene";
import { OCEAN_SCENE } from "./scenes/oceanScene";
import { SNOW_SCENE } from "./scenes/snowScene";
import { SPACE_SCENE } from "./scenes/spaceScene";
import { STARS_SCENE } from "./scenes/starsScene";

const SCENES: Record<BackgroundId, SceneDefinition> = {
  candy: CANDY_SCENE,
  cars: CARS_SCENE,
  clouds: CLOUDS_SCENE,
  dinosaurs: DINOSAURS_SCENE,
  flowers: FLOWERS_SCENE,
  jungle: JUNGLE_SCENE,
  ocean: OCEAN_SCENE,
  snow: SNOW_SCENE,
  space: SPACE_SCENE,
  stars: STARS_SCENE,
};

/** The ground starts this many scene units above the horizon, so that the house stands on it and not on its edge. */
const GROUND_OVERLAP = 7;

type BackgroundSceneProps = SceneSize & SceneClearance & { backgroundId: BackgroundId };

/** Fills `width` x `height` with a scene whose ground runs from `horizonY` to the bottom. */
export const BackgroundScene = memo(function BackgroundScene({
  backgroundId,
  width: exactWidth,
  height: exactHeight,
  horizonY,
  ...clearance
}: BackgroundSceneProps): ReactElement {
  // A native `Svg` truncates its size to whole points, which leaves a strip of an Android window (411.43) uncovered.
  const width = Math.ceil(exactWidth);
  const height = Math.ceil(exactHeight);
  const gradientId = useId();
  const { skyColors, groundColor } = BACKGROUND_THEMES[backgroundId];
  const scene = SCENES[backgroundId];
  const layout = computeSceneLayout({ width, height, horizonY });
  const { scale, halfWidth, skyHeight } = layout;
  const groundHeight = layout.groundHeight + GROUND_OVERLAP;

  return (
    <Svg width={width} height={height} aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={horizonY} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={skyColors[0]} />
          <Stop offset={1} stopColor={skyColors[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      <G transform={`translate(${width / 2} ${horizonY}) scale(${scale})`}>
        <SceneLayers layers={scene.backdropLayers} halfWidth={halfWidth} edgeY={-skyHeight} />
        <G transform={`translate(0 ${-GROUND_OVERLAP})`}>
          <Rect x={-halfWidth} width={2 * halfWidth} height={groundHeight} fill={groundColor} />
          <Path d={buildForegroundPath({ halfWidth, edgeY: groundHeight })} fill="#1F3A6E" opacity={0.06} />
          <SceneLayers layers={scene.groundLayers} halfWidth={halfWidth} edgeY={groundHeight} />
        </G>
        <SceneMotifs scene={scene} layout={layout} {...clearance} />
      </G>
    </Svg>
  );
});
