import type { ReactElement } from "react";
import { Circle } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Pennant(): ReactElement {
  return (
    <>
      <RoundedShape d="M28 20C48 16 62 34 88 38C68 52 48 50 28 64Z" color={palette.teal} radius={2} />
      <Stroke d="M41 29V49" color={palette.tealLight} width={6} />
      <Stroke d="M25 16V88" color={palette.brown} width={7} />
      <Circle cx={25} cy={13} r={7} fill={palette.yellow} />
    </>
  );
}
