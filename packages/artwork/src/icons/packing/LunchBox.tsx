import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function LunchBox(): ReactElement {
  return (
    <>
      <Stroke d="M35 29V21Q35 15 41 15H59Q65 15 65 21V29" color={palette.slate} width={6} />
      <Rect x={7} y={27} width={86} height={61} rx={13} fill={palette.yellow} />
      <Path d="M7 40Q7 27 20 27H80Q93 27 93 40V45H7Z" fill={palette.yellowDark} />
      <Rect x={18} y={38} width={10} height={14} rx={3} fill={palette.slate} />
      <Rect x={72} y={38} width={10} height={14} rx={3} fill={palette.slate} />
      <Path d="M50 59C60 52 68 60 65 71C62 82 55 84 50 81C45 84 38 82 35 71C32 60 40 52 50 59Z" fill={palette.red} />
      <Stroke d="M50 59L48 52" color={palette.brownDark} width={2.5} />
      <Path d="M50 56Q51 47 61 48Q60 56 50 56Z" fill={palette.greenDark} />
      <Stroke d="M40 68Q39 63 43 62" color={palette.redLight} width={2.5} />
    </>
  );
}
