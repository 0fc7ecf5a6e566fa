import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import { palette } from "../palette";
import { Stroke } from "../primitives";

export function Swimmer(): ReactElement {
  return (
    <>
      <Stroke d="M32 72Q15 66 12 48M68 72Q85 66 88 48" color={palette.brown} width={10} />
      <Rect x={31} y={60} width={38} height={20} rx={9} fill={palette.brown} />
      <Circle cx={50} cy={39} r={27} fill={palette.brown} />
      <Path d="M22 37A28 28 0 0 1 78 37Q50 22 22 37Z" fill={palette.red} />
      <Stroke d="M34 21Q39 16 46 15" color={palette.redLight} width={3} />
      <Stroke d="M24 39H76" color={palette.yellow} width={5} />
      <Circle cx={38} cy={40} r={10.5} fill={palette.yellow} />
      <Circle cx={62} cy={40} r={10.5} fill={palette.yellow} />
      <Circle cx={38} cy={40} r={7} fill={palette.white} />
      <Circle cx={62} cy={40} r={7} fill={palette.white} />
      <Circle cx={39} cy={40} r={3} fill={palette.ink} />
      <Circle cx={61} cy={40} r={3} fill={palette.ink} />
      <Stroke d="M44 55Q50 61 56 55" color={palette.ink} width={2.5} />
      <Path d="M5 72Q12 64 20 70T35 71T50 71T65 71T80 70T95 72V80Q95 93 82 93H18Q5 93 5 80Z" fill={palette.blue} />
      <Stroke d="M19 83Q24 79 29 83T39 83M59 83Q64 79 69 83T79 83" color={palette.blueLight} width={3} />
    </>
  );
}
