import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function BookStack(): ReactElement {
  return (
    <>
      <Rect x={9} y={67} width={80} height={22} rx={6} fill={palette.blue} />
      <Path d="M30 72H89Q85 78 89 84H30A6 6 0 0 1 30 72Z" fill={palette.brownLight} />
      <Stroke d="M36 78H78" color={palette.brown} width={2} />
      <Rect x={17} y={46} width={76} height={21} rx={6} fill={palette.red} />
      <Path d="M27 46H33V67H27ZM77 46H83V67H77Z" fill={palette.yellow} />
      <Rect x={42} y={52} width={26} height={9} rx={3} fill={palette.white} />
      <G transform="rotate(-5 48 34)">
        <Rect x={11} y={22} width={72} height={22} rx={6} fill={palette.teal} />
        <Path d="M29 27H83Q79 33 83 39H29A6 6 0 0 1 29 27Z" fill={palette.brownLight} />
        <Stroke d="M33 33H72" color={palette.brown} width={2} />
        <Path d="M58 33H68V51L63 47L58 51Z" fill={palette.pinkDark} />
      </G>
    </>
  );
}
