import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { SmilingFace } from "../../primitives/SmilingFace";
import { palette } from "../palette";

export function Tooth(): ReactElement {
  return (
    <>
      <Circle cx={50} cy={50} r={46} fill={palette.teal} />
      <Path
        d="M50 23C62 15 79 19 79 38C79 50 74 55 73 65C72 76 68 83 63 83C55 83 58 66 50 66S45 83 37 83C32 83 28 76 27 65C26 55 21 50 21 38C21 19 38 15 50 23Z"
        fill={palette.grayLight}
      />
      <Path
        d="M50 23C61 16 74 19 74 37C74 49 70 54 69 64Q67 80 61 82C56 78 57 66 50 66C42 66 45 83 37 83C32 83 28 76 27 65C26 55 21 50 21 38C21 19 38 15 50 23Z"
        fill={palette.white}
      />
      <SmilingFace x={49} y={46} scale={0.95} />
    </>
  );
}
