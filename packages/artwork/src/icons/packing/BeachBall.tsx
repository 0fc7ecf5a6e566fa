import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { palette } from "../palette";

export function BeachBall(): ReactElement {
  return (
    <>
      <Circle cx={50} cy={50} r={43} fill={palette.yellowLight} />
      <Path d="M40 32Q42 16 56 7.4A43 43 0 0 1 86 26.5Q62 20 40 32Z" fill={palette.red} />
      <Path d="M40 32Q76 36 90.4 64.7A43 43 0 0 1 64.7 90.4Q62 54 40 32Z" fill={palette.blue} />
      <Path d="M40 32Q30 60 35.3 90.4A43 43 0 0 1 10 65.8Q18 42 40 32Z" fill={palette.green} />
      <Path d="M40 32Q24 28 9.6 35.3A43 43 0 0 1 28.5 12.8Q36 20 40 32Z" fill={palette.yellowDark} />
      <Circle cx={40} cy={32} r={7} fill={palette.white} />
    </>
  );
}
