import type { ReactElement } from "react";
import { G } from "react-native-svg";

import { CloudShape } from "../primitives/CloudShape";
import { type SizeProps, SquareSvg } from "../primitives/SquareSvg";
import { Stroke } from "../primitives/Stroke";

export function BackgroundsPicture({ size }: SizeProps): ReactElement {
  return (
    <SquareSvg size={size}>
      <Stroke d="M10 68V60a40 40 0 0 1 80 0v8" color="#F2605C" width={9.5} />
      <Stroke d="M19 68V60a31 31 0 0 1 62 0v8" color="#FFCB3D" width={9.5} />
      <Stroke d="M28 68V60a22 22 0 0 1 44 0v8" color="#62C77E" width={9.5} />
      <Stroke d="M36.5 68V60a13.5 13.5 0 0 1 27 0v8" color="#4DB5F0" width={8} />
      {["translate(22.5 72) scale(.48)", "translate(77.5 72) scale(-.48 .48)"].map((transform) => (
        <G key={transform} transform={transform}>
          <CloudShape color="#D5EAFF" shadowColor="#B1D6FA" />
        </G>
      ))}
    </SquareSvg>
  );
}
