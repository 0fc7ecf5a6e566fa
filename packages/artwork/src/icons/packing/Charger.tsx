import type { ReactElement } from "react";
import { Rect } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Charger(): ReactElement {
  return (
    <>
      <Stroke d="M22 9V24M38 9V24" color={palette.gray} width={5.5} />
      <Stroke d="M30 60V72C30 97 58 97 56 76C55 62 43 66 49 78C56 92 79 88 79 68V54" color={palette.gray} width={5.5} />
      <Rect x={23} y={54} width={14} height={12} rx={4} fill={palette.blueDark} />
      <Rect x={8} y={21} width={44} height={38} rx={11} fill={palette.blue} />
      <SmilingFace x={30} y={40} scale={0.75} />
      <Rect x={73} y={29} width={12} height={13} rx={3} fill={palette.gray} />
      <Rect x={69} y={38} width={20} height={22} rx={6} fill={palette.blue} />
      <RoundedShape d="M78 5L70 16H76L74 22L84 12H77Z" color={palette.yellow} radius={2} />
    </>
  );
}
