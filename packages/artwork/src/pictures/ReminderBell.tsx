import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

import { SmilingFace } from "../primitives/SmilingFace";
import { type SizeProps, SquareSvg } from "../primitives/SquareSvg";
import { Stroke } from "../primitives/Stroke";

export function ReminderBell({ size }: SizeProps): ReactElement {
  return (
    <SquareSvg size={size}>
      <G transform="rotate(8 50 50)">
        <Circle cx={50} cy={13} r={5.5} fill="none" stroke="#E0A63A" strokeWidth={4} />
        <Circle cx={50} cy={83} r={10} fill="#F2807C" />
        <Path d="M16 75q7-9 7-27c0-40 54-40 54 0q0 18 7 27Z" fill="#FFD978" />
        <Stroke d="M17 76h66" color="#E0A63A" width={9} />
        <Stroke d="M31 38q2-9 10-12" color="#FFF3CF" width={3.5} />
        <SmilingFace x={50} y={53} />
      </G>
      <Stroke d="M8 41q0-14 10-24M94 50q4-14-4-25" color="#8CCBFF" width={3.5} />
    </SquareSvg>
  );
}
