import type { ReactElement } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";

import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

/** The cross is white, because a red cross is a legally protected emblem. */
export function Doctor(): ReactElement {
  return (
    <>
      <Path d="M15 90Q15 60 42 60H58Q85 60 85 90Q85 95 80 95H20Q15 95 15 90Z" fill={palette.teal} />
      <Path d="M39 60H61L50 77Z" fill={palette.tealLight} />
      <Stroke d="M37 62Q30 68 31 75M25 89V82A6 6 0 0 1 37 82V89M63 62Q70 68 69 78" color={palette.slate} width={3.5} />
      <Circle cx={69} cy={83} r={7.5} fill={palette.slate} />
      <Circle cx={69} cy={83} r={4.5} fill={palette.white} />
      <Circle cx={50} cy={35} r={27} fill={palette.brownDark} />
      <Circle cx={26} cy={43} r={5} fill={palette.brownLight} />
      <Circle cx={74} cy={43} r={5} fill={palette.brownLight} />
      <Ellipse cx={50} cy={42} rx={24} ry={22} fill={palette.brownLight} />
      <Path d="M23 31C21 -4 79 -4 77 31Q50 24 23 31Z" fill={palette.tealDark} />
      <Stroke d="M50 11V21M45 16H55" color={palette.white} width={4.5} />
      <SmilingFace x={50} y={46} scale={0.95} />
    </>
  );
}
