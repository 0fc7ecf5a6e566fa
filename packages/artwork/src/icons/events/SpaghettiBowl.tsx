import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function SpaghettiBowl(): ReactElement {
  return (
    <>
      <G transform="rotate(30 68 36)">
        <Stroke d="M68 3V20" color={palette.gray} width={5} />
        <Stroke d="M61 42V27Q61 20 68 20T75 27V42M68 20V42" color={palette.gray} width={3.5} />
      </G>
      <Path d="M15 56C15 22 81 22 83 56Z" fill={palette.yellow} />
      <Stroke
        d="M24 54Q26 42 37 39M34 54Q37 46 46 46M74 54Q72 44 63 40M63 54Q61 48 55 46"
        color={palette.yellowDark}
        width={2.5}
      />
      <Path d="M30 35C32 22 60 20 63 34Q64 41 57 40Q53 47 47 42Q41 45 38 40Q30 42 30 35Z" fill={palette.red} />
      <Path d="M46 27Q35 27 35 17Q45 16 46 24Q47 13 57 14Q58 26 46 27Z" fill={palette.greenDark} />
      <Stroke d="M19 32Q14 27 19 22T19 12" color={palette.gray} width={3} />
      <Rect x={34} y={83} width={32} height={9} rx={4} fill={palette.blueDark} />
      <Path d="M9 56H91C91 76 74 87 50 87S9 76 9 56Z" fill={palette.blue} />
      <Stroke d="M9 55H91" color={palette.blueDark} width={6} />
      <SmilingFace x={50} y={72} scale={0.85} />
    </>
  );
}
