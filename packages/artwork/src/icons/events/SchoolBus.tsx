import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import { palette } from "../palette";
import { Stroke } from "../primitives";

export function SchoolBus(): ReactElement {
  return (
    <>
      <Rect x={20} y={16} width={12} height={9} rx={3} fill={palette.red} />
      <Rect x={56} y={16} width={12} height={9} rx={3} fill={palette.red} />
      <Path d="M15 22H68Q78 22 79 32L81 48H86Q96 48 96 58V74H5V32Q5 22 15 22Z" fill={palette.yellow} />
      <Path d="M5 65H96V71Q96 76 91 76H10Q5 76 5 71Z" fill={palette.yellowDark} />
      <Rect x={11} y={30} width={14} height={18} rx={4} fill={palette.white} />
      <Rect x={29} y={30} width={14} height={18} rx={4} fill={palette.white} />
      <Rect x={47} y={30} width={12} height={18} rx={4} fill={palette.white} />
      <Path d="M66 30H69Q73 30 73.5 34L75 45Q75 48 72 48H66Q63 48 63 45V33Q63 30 66 30Z" fill={palette.blueLight} />
      <Stroke d="M11 56H73" color={palette.slate} width={3} />
      <Circle cx={90} cy={57} r={3.5} fill={palette.white} />
      <Stroke d="M5 73H10M88 73H96" color={palette.gray} width={6} />
      <Circle cx={27} cy={76} r={11} fill={palette.slate} />
      <Circle cx={27} cy={76} r={4.5} fill={palette.grayLight} />
      <Circle cx={73} cy={76} r={11} fill={palette.slate} />
      <Circle cx={73} cy={76} r={4.5} fill={palette.grayLight} />
    </>
  );
}
