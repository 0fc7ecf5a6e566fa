import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";

import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Toothbrush(): ReactElement {
  return (
    <>
      <G transform="translate(0 2) rotate(-40 50 50)">
        <Rect x={59} y={37} width={33} height={21} rx={3} fill={palette.blueLight} />
        <Stroke d="M67 42V56M75.5 42V56M84 42V56" color={palette.blue} width={2.5} />
        <Path
          d="M7 51H34Q44 51 54 56H91A5.5 5.5 0 0 1 91 67H54Q44 70 34 70H7A9.5 9.5 0 0 1 7 51Z"
          fill={palette.purpleDark}
        />
        <Stroke d="M10 60.5H32" color={palette.purple} width={7} />
        <Path d="M62 40C53 40 54 27 64 27C73 27 80 29 88 21C98 27 97 40 86 40Z" fill={palette.teal} />
        <Stroke d="M63 33.5Q79 36 88 30" color={palette.white} width={2.5} />
      </G>
      <Circle cx={19} cy={38} r={8} fill={palette.blueLight} />
      <Circle cx={29} cy={20} r={5} fill={palette.blueLight} />
      <Circle cx={76} cy={78} r={7} fill={palette.blueLight} />
    </>
  );
}
