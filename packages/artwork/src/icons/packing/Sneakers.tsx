import type { ReactElement } from "react";
import { G, Path, Rect } from "react-native-svg";

import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Sneakers(): ReactElement {
  return (
    <>
      {["translate(17 -2)", "translate(0 38)"].map((transform) => (
        <G key={transform} transform={transform}>
          <Path d="M7 18Q7 12 12 14Q22 22 31 12Q34 8 38 12Q48 25 64 27Q77 29 77 43H6Z" fill={palette.red} />
          <Path d="M7 25Q20 27 20 43H6Z" fill={palette.redDark} />
          <Path d="M57 43Q57 31 66 27.5Q77 30 77 43Z" fill={palette.grayLight} />
          <Stroke d="M38 18L33 23M45 24L40 29M52 28L48 33" color={palette.white} width={3.2} />
          <Rect x={4} y={41} width={75} height={9} rx={4.5} fill={palette.gray} />
        </G>
      ))}
    </>
  );
}
