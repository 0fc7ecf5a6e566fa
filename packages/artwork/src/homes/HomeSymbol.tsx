import type { Home } from "@two-skies/core";
import { memo, type ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { HOME_COLORS, HOME_SHADES } from "../colors";
import { SmilingFace } from "../primitives/SmilingFace";
import { SquareSvg } from "../primitives/SquareSvg";
import { Stroke } from "../primitives/Stroke";

const SUN_RAYS_PATH =
  "M50 12V5M72.3 19.3l4.2-5.7M86.1 38.3l6.7-2.2M86.1 61.7l6.7 2.2M72.3 80.7l4.2 5.7" +
  "M50 88v7M27.7 80.7l-4.2 5.7M13.9 61.7l-6.7 2.2M13.9 38.3l-6.7-2.2M27.7 19.3l-4.2-5.7";
const CRESCENT_PATH = "M55 9.3A41 41 0 1 0 90.6 55.7A30.5 30.5 0 0 1 55 9.3Z";

function Sun(): ReactElement {
  return (
    <>
      <Stroke d={SUN_RAYS_PATH} color={HOME_COLORS.A.roof} width={8.5} />
      <Circle cx={50} cy={50} r={30.5} fill={HOME_COLORS.A.roof} />
      <Circle cx={50} cy={50} r={28} fill={HOME_COLORS.A.symbol} />
      <Path d="M22.3 54a28 28 0 0 0 55.4 0a30 30 0 0 1-55.4 0Z" fill={HOME_SHADES.A.symbolShadow} />
      <Stroke d="M31 38a22.5 22.5 0 0 1 12-9.5" color={HOME_COLORS.A.tint} width={3.5} />
      <SmilingFace x={50} y={51} />
    </>
  );
}

function Moon(): ReactElement {
  return (
    <>
      <Path d={CRESCENT_PATH} fill={HOME_COLORS.B.symbol} />
      <Path d="M9.4 55.7a41 41 0 0 0 81.2 0a43 43 0 0 1-81.2 0Z" fill={HOME_SHADES.B.symbolShadow} />
      <Stroke d={CRESCENT_PATH} color={HOME_COLORS.B.roof} width={2.5} />
      <Stroke d="M21 33a34 34 0 0 1 14-13.5" color={HOME_COLORS.B.tint} width={3.5} />
      <SmilingFace x={39} y={59} />
    </>
  );
}

/** The smiling sun (home A) or crescent moon (home B). */
export const HomeSymbol = memo(function HomeSymbol({ home, size }: { home: Home; size: number }): ReactElement {
  return <SquareSvg size={size}>{home === "A" ? <Sun /> : <Moon />}</SquareSvg>;
});
