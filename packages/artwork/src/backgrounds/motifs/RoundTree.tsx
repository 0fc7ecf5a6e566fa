import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

import { Stroke } from "../../primitives/Stroke";

export function RoundTree(): ReactElement {
  return (
    <>
      <Circle cx={0} cy={-33} r={18} fill="#4DB574" />
      <Circle cx={-4} cy={-37} r={12} fill="#69CB88" />
      <Stroke d="M0 0v-30M0 -17l7-8" color="#A9713F" width={4} />
    </>
  );
}
