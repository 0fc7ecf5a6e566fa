import type { Home } from "@two-skies/core";
import { memo, type ReactElement } from "react";
import { Circle, Ellipse, G, Path, Rect, Svg } from "react-native-svg";

import { FACE_COLOR, HOME_COLORS, HOME_SHADES } from "../colors";
import { RoundedShape } from "../primitives/RoundedShape";
import { Stroke } from "../primitives/Stroke";

const VIEW_WIDTH = 180;
const VIEW_HEIGHT = 124;
const HOUSE_ASPECT_RATIO = VIEW_WIDTH / VIEW_HEIGHT;

/** The left window and bush. The right side is its mirror image. */
function WindowAndBush(): ReactElement {
  return (
    <>
      <Rect x={42} y={74} width={25} height={25} rx={7} fill="#9EDBFF" stroke="#FFFFFF" strokeWidth={3.5} />
      <Stroke d="M54.5 75v23M43 86h23" color="#FFFFFF" width={2.6} />
      <Stroke d="M45 97.5h.01M51.3 96.5h.01M57.7 96.5h.01M64 97.5h.01" color="#FF8FA0" width={6} />
      <Rect x={39.5} y={98} width={30} height={6} rx={3} fill="#C98B55" />
      <Circle cx={25} cy={106} r={14} fill="#35A064" />
      <Path d="M10 120a9 9 0 1 1 8-14a9 9 0 0 1 14 3a6.3 6.3 0 1 1 5 11Z" fill="#55C07A" />
      <Stroke d="M11 110h.01M25 112h.01M28 99h.01" color="#FFFFFF" width={3.2} />
    </>
  );
}

/** The large house. Both homes share every shape and differ only in color. */
export const House = memo(function House({ home, width }: { home: Home; width: number }): ReactElement {
  const { roof, symbol, tint } = HOME_COLORS[home];
  const { roofShadow, wall } = HOME_SHADES[home];

  return (
    <Svg width={width} height={width / HOUSE_ASPECT_RATIO} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`} aria-hidden>
      <Ellipse cx={90} cy={119.5} rx={86} ry={4.5} fill={FACE_COLOR} opacity={0.14} />
      <Rect x={125} y={19} width={16} height={30} fill={roofShadow} />
      <Rect x={122} y={14} width={22} height={8} rx={4} fill={roof} />
      <Rect x={31} y={56} width={118} height={64} rx={6} fill={wall} />
      <Path d="M31 58h118v11H31ZM31 111h118v9H31Z" fill={tint} />
      <RoundedShape d="M90 7L157 56H23Z" color={roof} radius={6} />
      <Stroke d="M21 60h138" color={roofShadow} width={8} />
      <Stroke
        d="M44 47q5 6 10 0q5 6 10 0M116 47q5 6 10 0q5 6 10 0M59 36q5 6 10 0M111 36q5 6 10 0"
        color={symbol}
        width={2.2}
      />
      <Path d="M90 48c-8-5-13-10-13-16c0-8 10-10 13-3c3-7 13-5 13 3c0 6-5 11-13 16Z" fill="#FFFFFF" />
      <Stroke d="M76 118V90a14 14 0 0 1 28 0v28Z" color="#FFFFFF" width={3} fill="#2A9D8F" />
      <Circle cx={90} cy={90} r={5} fill="#9EDBFF" />
      <Circle cx={97.5} cy={103} r={2.2} fill="#FFFFFF" />
      <Rect x={71} y={115.5} width={38} height={6} rx={3} fill="#C98B55" />
      <WindowAndBush />
      <G transform={`translate(${VIEW_WIDTH} 0) scale(-1 1)`}>
        <WindowAndBush />
      </G>
    </Svg>
  );
});
