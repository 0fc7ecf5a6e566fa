import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";

import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Tablet(): ReactElement {
  return (
    <>
      <Rect x={4} y={16} width={92} height={68} rx={11} fill={palette.slate} />
      <Rect x={11} y={23} width={71} height={54} rx={5} fill={palette.blueLight} />
      <Rect x={17} y={30} width={17} height={17} rx={5} fill={palette.red} />
      <Rect x={38} y={30} width={17} height={17} rx={5} fill={palette.yellowDark} />
      <Rect x={59} y={30} width={17} height={17} rx={5} fill={palette.greenDark} />
      <Rect x={17} y={53} width={17} height={17} rx={5} fill={palette.purpleDark} />
      <Rect x={38} y={53} width={17} height={17} rx={5} fill={palette.blueDark} />
      <Rect x={59} y={53} width={17} height={17} rx={5} fill={palette.pinkDark} />
      <Path
        d="M22.5 34L30.5 38.5L22.5 43ZM67.5 33.5L72.5 42.5H62.5ZM42.5 57.5H50.5V65.5H42.5ZM67.5 56L73 61.5L67.5 67L62 61.5Z"
        fill={palette.white}
      />
      <Circle cx={46.5} cy={38.5} r={4.5} fill={palette.white} />
      <Stroke d="M21 60Q25.5 67 30 60" color={palette.white} width={2.5} />
      <Circle cx={89} cy={50} r={3.5} fill={palette.grayLight} />
    </>
  );
}
