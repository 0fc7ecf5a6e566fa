import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function BirthdayCake(): ReactElement {
  return (
    <>
      <Stroke d="M31 30V44M69 30V44" color={palette.blue} width={6} />
      <Stroke d="M50 25V44" color={palette.teal} width={6} />
      <Path
        d="M31 10Q41 23 31 24Q21 23 31 10ZM50 5Q60 18 50 19Q40 18 50 5ZM69 10Q79 23 69 24Q59 23 69 10Z"
        fill={palette.orange}
      />
      <Rect x={15} y={42} width={70} height={46} rx={9} fill={palette.brownLight} />
      <Path d="M15 80H85V88H15Z" fill={palette.brown} />
      <Path
        d="M13 51Q13 40 24 40H76Q87 40 87 51V54A7.4 7 0 0 1 72.2 54A7.4 6 0 0 1 57.4 54A7.4 6 0 0 1 42.6 54A7.4 6 0 0 1 27.8 54A7.4 7 0 0 1 13 54Z"
        fill={palette.pink}
      />
      <Stroke d="M22 49L25 47M38 48L41 50M57 50L60 48M74 47L77 49" color={palette.white} width={2.5} />
      <SmilingFace x={50} y={70} scale={0.85} />
      <Stroke d="M10 89H90" color={palette.blue} width={7} />
    </>
  );
}
