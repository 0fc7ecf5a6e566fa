import type { ReactElement } from "react";
import { G, Path } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Popcorn(): ReactElement {
  return (
    <>
      <Path d="M22 48Q22 20 50 20T78 48Z" fill={palette.yellowDark} />
      {["50 16", "33 24", "67 24", "23 39", "77 39", "41 37", "59 37"].map((offset) => (
        <G key={offset} transform={`translate(${offset})`}>
          <Path d="M-6 -4A6 6 0 1 1 6 -4A6 6 0 1 1 0 7A6 6 0 1 1 -6 -4Z" fill={palette.yellow} />
          <Path d="M-4 -3A4 4.5 0 1 1 4 -3A4 4 0 1 1 0 4A4 4 0 1 1 -4 -3Z" fill={palette.yellowLight} />
        </G>
      ))}
      <RoundedShape d="M20 48H80L72 93H28Z" color={palette.red} radius={2} />
      <Path d="M30 47H42L44 94H35ZM58 47H70L65 94H56Z" fill={palette.white} />
      <Stroke d="M20 48H80" color={palette.redDark} width={7} />
      <Stroke d="M28 93H72" color={palette.redDark} width={4} />
    </>
  );
}
