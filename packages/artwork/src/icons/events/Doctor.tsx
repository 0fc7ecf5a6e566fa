import type { ReactElement } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";
import { palette } from "../palette";
import { Face, Stroke } from "../primitives";

export function Doctor(): ReactElement {
  return (
    <>
      <Path d="M15 90Q15 60 42 60H58Q85 60 85 90Q85 95 80 95H20Q15 95 15 90Z" fill={palette.teal} />
      <Path d="M39 60H61L50 77Z" fill={palette.white} />
      <Stroke d="M35 61Q29 68 31 75M25 89V82A6 6 0 0 1 37 82V89M65 61Q71 68 69 78" color={palette.slate} width={3.5} />
      <Circle cx={69} cy={83} r={7.5} fill={palette.slate} />
      <Circle cx={69} cy={83} r={4.5} fill={palette.white} />
      <Circle cx={50} cy={35} r={27} fill={palette.brownDark} />
      <Circle cx={26} cy={43} r={5} fill={palette.brownLight} />
      <Circle cx={74} cy={43} r={5} fill={palette.brownLight} />
      <Ellipse cx={50} cy={42} rx={24} ry={22} fill={palette.brownLight} />
      <Path d="M25 28L27 13Q50 -1 73 13L75 28Q50 23 25 28Z" fill={palette.blueLight} />
      <Stroke d="M50 11V21M45 16H55" color={palette.red} width={4.5} />
      <Face x={50} y={43} scale={1.1} />
    </>
  );
}
