import type { Mood } from "@two-skies/core";
import { memo, type ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { FACE_COLOR } from "../colors";
import { RoundedShape } from "../primitives/RoundedShape";
import { SquareSvg } from "../primitives/SquareSvg";
import { Stroke } from "../primitives/Stroke";

type MoodColors = { base: string; shadow: string; cheek: string };

/** No mood is yellow, orange or purple: those colors identify the homes. */
const MOOD_COLORS: Record<Mood, MoodColors> = {
  great: { base: "#FF9FCE", shadow: "#F287BC", cheek: "#FA74AC" },
  happy: { base: "#7EDB95", shadow: "#62C77E", cheek: "#FFA9AE" },
  okay: { base: "#E8D7BA", shadow: "#D8C29F", cheek: "#F5B0A2" },
  sad: { base: "#8CCBFF", shadow: "#6FB5F2", cheek: "#F0B1CB" },
  angry: { base: "#FF9585", shadow: "#F07A6C", cheek: "#F56A64" },
};

function OpenEyes({ y }: { y: number }): ReactElement {
  return (
    <>
      <Stroke d={`M34 ${y}v2M66 ${y}v2`} color={FACE_COLOR} width={10} />
      <Stroke d={`M35.5 ${y - 1}h.01M67.5 ${y - 1}h.01`} color="#FFFFFF" width={3.4} />
    </>
  );
}

const EXPRESSIONS: Record<Mood, ReactElement> = {
  great: (
    <>
      <Stroke d="M25 44q8-13 16 0M59 44q8-13 16 0" color={FACE_COLOR} width={5} />
      <RoundedShape d="M33 56h34c0 28-34 28-34 0Z" color={FACE_COLOR} radius={2} />
      <Path d="M39.5 72.5q10.5-10 21 0q-10.5 8.5-21 0Z" fill="#FF7580" />
      <Path d="M38 57h24q0 5-5 5H43q-5 0-5-5Z" fill="#FFFFFF" />
    </>
  ),
  happy: (
    <>
      <OpenEyes y={42} />
      <Stroke d="M34 60q16 19 32 0" color={FACE_COLOR} width={5} />
    </>
  ),
  okay: (
    <>
      <OpenEyes y={44} />
      <Stroke d="M38 66h24" color={FACE_COLOR} width={5} />
    </>
  ),
  sad: (
    <>
      <OpenEyes y={46} />
      <Stroke d="M24 36q9-1 15-7M76 36q-9-1-15-7M37 72q13-15 26 0" color={FACE_COLOR} width={4.6} />
      <Path d="M72 54c4 6 6.5 9 6.5 12.5a6.5 6.5 0 0 1-13 0c0-3.5 2.5-6.5 6.5-12.5Z" fill="#FFFFFF" />
    </>
  ),
  angry: (
    <>
      <OpenEyes y={48} />
      <Stroke d="M24 32l18 9M76 32l-18 9M38 71q12-9 24 0" color={FACE_COLOR} width={5.4} />
    </>
  ),
};

export const MoodFace = memo(function MoodFace({ mood, size }: { mood: Mood; size: number }): ReactElement {
  const { base, shadow, cheek } = MOOD_COLORS[mood];

  return (
    <SquareSvg size={size}>
      <Circle cx={50} cy={50} r={47} fill={base} />
      <Path d="M3.4 56a47 47 0 0 0 93.2 0a49.5 49.5 0 0 1-93.2 0Z" fill={shadow} />
      <Stroke d="M22 22a40 40 0 0 1 17-10" color="#FFFFFF" width={4.5} opacity={0.5} />
      <Stroke d="M18 58h4M78 58h4" color={cheek} width={10} />
      {EXPRESSIONS[mood]}
    </SquareSvg>
  );
});
