import type { ReactElement } from "react";
import { G, Rect } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function RingingPhone(): ReactElement {
  return (
    <>
      <Stroke
        d="M19 36Q14 46 16 56M9 30Q2 44 5 59M84 44Q86 54 81 64M95 41Q98 56 91 70"
        color={palette.orange}
        width={4.5}
      />
      <G transform="rotate(8 50 50)">
        <Rect x={25} y={7} width={50} height={86} rx={11} fill={palette.slate} />
        <Rect x={30} y={15} width={40} height={65} rx={5} fill={palette.green} />
        <Stroke d="M45 86.5H55" color={palette.gray} width={3} />
        <RoundedShape
          d="M39 34L43 33L47 41L43 45Q46 53 53 56L57 52L64 57L62 62C50 66 32 47 39 34Z"
          color={palette.white}
          radius={2}
        />
      </G>
    </>
  );
}
