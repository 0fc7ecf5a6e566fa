import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Raincoat(): ReactElement {
  return (
    <>
      <Stroke d="M31 39Q18 50 13 69M69 39Q82 50 87 69" color={palette.yellowDark} width={16} />
      <RoundedShape d="M33 32H67Q73 58 77 87Q50 93 23 87Q27 58 33 32Z" color={palette.yellow} radius={2} />
      <Path d="M27 27C27 1 73 1 73 27Q72 38 50 41Q28 38 27 27Z" fill={palette.yellow} />
      <Path d="M34 25C36 10 64 10 66 25Q62 32 50 39Q38 32 34 25Z" fill={palette.yellowDark} />
      <Stroke d="M31 33Q40 39 50 40Q60 39 69 33M50 40V90" color={palette.yellowDark} width={2.5} />
      <Rect x={28} y={68} width={13} height={12} rx={4} fill={palette.yellowDark} />
      <Rect x={59} y={68} width={13} height={12} rx={4} fill={palette.yellowDark} />
      <Stroke d="M46 50H54M46 61H54M46 72H54" color={palette.blueDark} width={4.5} />
    </>
  );
}
