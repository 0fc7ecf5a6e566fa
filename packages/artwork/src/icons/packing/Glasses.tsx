import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Glasses(): ReactElement {
  return (
    <>
      <Stroke d="M7 52L19 26Q23 19 29 25M93 52L81 26Q77 19 71 25" color={palette.purpleDark} width={5} />
      <Stroke d="M43 54Q50 47 57 54" color={palette.purpleDark} width={5.5} />
      <Circle cx={26} cy={59} r={22} fill={palette.purpleDark} />
      <Circle cx={74} cy={59} r={22} fill={palette.purpleDark} />
      <Circle cx={26} cy={59} r={16} fill={palette.blueLight} />
      <Circle cx={74} cy={59} r={16} fill={palette.blueLight} />
      <Stroke d="M17 59L26 50M24 64L31 57M65 59L74 50M72 64L79 57" color={palette.white} width={3.5} />
    </>
  );
}
