import type { ReactElement } from "react";
import { Path } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function TShirt(): ReactElement {
  return (
    <>
      <RoundedShape d="M28 19L7 38L19 52L30 44ZM72 19L93 38L81 52L70 44Z" color={palette.greenDark} radius={2} />
      <RoundedShape d="M37 16Q50 24 63 16L72 19L74 86H26L28 19Z" color={palette.green} radius={2} />
      <Path d="M24.4 66H75.6L75.8 73H24.2ZM24.1 78H75.9V82H24.1Z" fill={palette.yellowLight} />
      <Stroke d="M37 16Q50 32 63 16" color={palette.greenDark} width={5.5} />
      <SmilingFace x={50} y={48} scale={0.9} />
    </>
  );
}
