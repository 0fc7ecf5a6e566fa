import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function OpenBook(): ReactElement {
  return (
    <>
      <Path d="M4 30Q4 25 9 25H91Q96 25 96 30V79Q96 84 91 84H59Q50 91 41 84H9Q4 84 4 79Z" fill={palette.red} />
      <RoundedShape d="M12 19Q34 12 50 25V78Q34 69 12 74Z" color={palette.yellowLight} radius={2} />
      <RoundedShape d="M88 19Q66 12 52 24V77Q66 69 88 74Z" color={palette.blueLight} radius={2} />
      <Stroke d="M19 31Q31 29 41 35M19 43Q31 41 41 47M19 55Q27 54 33 56" color={palette.yellowDark} width={3} />
      <Stroke d="M70 46V63M70 59L77 54" color={palette.greenDark} width={3} />
      <Path d="M61 30L66 34L70 28L74 34L79 30V40A9 9 0 0 1 61 40Z" fill={palette.pinkDark} />
      <Stroke d="M50 25V80" color={palette.redDark} width={2.5} />
    </>
  );
}
