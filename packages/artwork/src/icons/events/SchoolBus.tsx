import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function SchoolBus(): ReactElement {
  return (
    <>
      <Rect x={18} y={14} width={12} height={9} rx={3} fill={palette.red} />
      <Rect x={56} y={14} width={12} height={9} rx={3} fill={palette.red} />
      <Path d="M15 19H70Q80 19 81 29L83 49H86Q95 49 95 58V70H5V29Q5 19 15 19Z" fill={palette.yellow} />
      <Path d="M5 65H95V71Q95 76 90 76H10Q5 76 5 71Z" fill={palette.yellowDark} />
      <Rect x={11} y={27} width={22} height={22} rx={5} fill={palette.blueDark} />
      <Rect x={37} y={27} width={22} height={22} rx={5} fill={palette.blueDark} />
      <Path d="M67 27H70Q75 27 75.5 32L77 45Q77 49 73 49H67Q63 49 63 45V31Q63 27 67 27Z" fill={palette.blueLight} />
      <Circle cx={22} cy={41} r={8} fill={palette.brownLight} />
      <Circle cx={48} cy={41} r={8} fill={palette.brown} />
      <Path d="M14 40A8 8.5 0 0 1 30 40Q22 34 14 40Z" fill={palette.brownDark} />
      <Path d="M40 40A8 8.5 0 0 1 56 40Q48 34 40 40Z" fill={palette.ink} />
      <SmilingFace x={22} y={42} scale={0.35} />
      <SmilingFace x={48} y={42} scale={0.35} />
      <Stroke d="M12 57H74" color={palette.slate} width={3} />
      <Circle cx={89} cy={58} r={3.5} fill={palette.white} />
      <Stroke d="M6 73H10M88 73H94" color={palette.gray} width={6} />
      <Circle cx={27} cy={76} r={11} fill={palette.slate} />
      <Circle cx={27} cy={76} r={4.5} fill={palette.grayLight} />
      <Circle cx={71} cy={76} r={11} fill={palette.slate} />
      <Circle cx={71} cy={76} r={4.5} fill={palette.grayLight} />
    </>
  );
}
