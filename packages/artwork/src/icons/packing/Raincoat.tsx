import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";
import { palette } from "../palette";
import { RoundedPath, Stroke } from "../primitives";

export function Raincoat(): ReactElement {
  return (
    <>
      <Stroke d="M31 42Q18 52 13 71M69 42Q82 52 87 71" color={palette.yellowDark} width={16} />
      <RoundedPath d="M33 35H67Q73 60 77 89Q50 95 23 89Q27 60 33 35Z" fill={palette.yellow} />
      <Path d="M28 29C28 -2 72 -2 72 29Q72 42 50 44Q28 42 28 29Z" fill={palette.yellow} />
      <Path d="M36 27C36 9 64 9 64 27Q62 35 50 40Q38 35 36 27Z" fill={palette.brownDark} />
      <Stroke d="M32 36Q40 42 50 43Q60 42 68 36M50 43V92" color={palette.yellowDark} width={2.5} />
      <Rect x={29} y={70} width={13} height={12} rx={4} fill={palette.yellowDark} />
      <Rect x={60} y={70} width={12} height={12} rx={4} fill={palette.yellowDark} />
      <Stroke d="M46 52H54M46 63H54M46 74H54" color={palette.red} width={4} />
    </>
  );
}
