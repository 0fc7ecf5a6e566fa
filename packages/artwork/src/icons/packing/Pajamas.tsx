import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Pajamas(): ReactElement {
  return (
    <>
      <RoundedShape d="M33 55H67L71 92H56L50 69L44 92H29Z" color={palette.blueDark} radius={2} />
      <Stroke d="M32 68H45M55 68H68M31 79H44M56 79H69" color={palette.blueLight} width={3} />
      <RoundedShape
        d="M38 9H62Q70 10 74 17L90 43L79 50L69 34V55H31V34L21 50L10 43L26 17Q30 10 38 9Z"
        color={palette.blue}
        radius={2}
      />
      <Stroke d="M23 24H77M17 35H27M32 35H68M73 35H83M32 46H68" color={palette.blueLight} width={3} />
      <Stroke d="M50 20V55" color={palette.blueDark} width={2.5} />
      <RoundedShape d="M39 8L50 19L42 23L35 11ZM61 8L50 19L58 23L65 11Z" color={palette.yellowLight} radius={2} />
      <Stroke d="M10 45L19 51M90 45L81 51M29 93H44M56 93H71" color={palette.yellow} width={6} />
      <Circle cx={50} cy={30} r={2.8} fill={palette.white} />
      <Circle cx={50} cy={40} r={2.8} fill={palette.white} />
      <Circle cx={50} cy={50} r={2.8} fill={palette.white} />
    </>
  );
}
