import type { ReactElement } from "react";
import { Circle, Ellipse, Path } from "react-native-svg";
import { palette } from "../palette";
import { Face, RoundedPath, Stroke } from "../primitives";

export function Popcorn(): ReactElement {
  return (
    <>
      <Circle cx={27} cy={35} r={12} fill={palette.yellow} />
      <Circle cx={73} cy={35} r={12} fill={palette.yellow} />
      <Circle cx={38} cy={21} r={12} fill={palette.yellow} />
      <Circle cx={62} cy={21} r={12} fill={palette.yellow} />
      <Circle cx={50} cy={16} r={11} fill={palette.yellowLight} />
      <Circle cx={36} cy={35} r={11} fill={palette.yellowLight} />
      <Circle cx={64} cy={34} r={11} fill={palette.yellowLight} />
      <Circle cx={50} cy={32} r={10} fill={palette.yellow} />
      <Stroke d="M46 17Q50 13 54 17M32 33Q35 29 39 32M61 31Q65 28 68 33" color={palette.yellowDark} width={2.5} />
      <RoundedPath d="M20 45H80L72 93H28Z" fill={palette.red} />
      <Path d="M31 44H43L45 95H36ZM57 44H69L64 95H55Z" fill={palette.white} />
      <Stroke d="M20 44H80" color={palette.redDark} width={7} />
      <Stroke d="M29 94H71" color={palette.redDark} width={4} />
      <Ellipse cx={50} cy={69} rx={18} ry={14} fill={palette.yellowLight} />
      <Face x={50} y={67} scale={0.8} />
    </>
  );
}
