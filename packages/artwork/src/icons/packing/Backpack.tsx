import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Backpack(): ReactElement {
  return (
    <>
      <Stroke d="M39 19V16Q39 8 50 8T61 16V19" color={palette.tealDark} width={5.5} />
      <Rect x={8} y={54} width={20} height={32} rx={8} fill={palette.tealDark} />
      <Rect x={72} y={54} width={20} height={32} rx={8} fill={palette.tealDark} />
      <Path d="M18 45C18 26 30 17 50 17S82 26 82 45V82Q82 94 70 94H30Q18 94 18 82Z" fill={palette.teal} />
      <SmilingFace x={50} y={42} scale={0.95} />
      <Rect x={28} y={59} width={44} height={28} rx={8} fill={palette.yellow} />
      <Stroke d="M34 68H66" color={palette.yellowDark} width={3} />
      <Stroke d="M61 69V76" color={palette.red} width={4.5} />
    </>
  );
}
