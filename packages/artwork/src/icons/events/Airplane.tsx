import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { palette } from "../palette";

export function Airplane(): ReactElement {
  return (
    <>
      <G transform="rotate(-14 50 50)">
        <RoundedShape d="M42 40L33 18H42L62 40Z" color={palette.redDark} radius={2} />
        <RoundedShape d="M13 47L7 24H16L32 44Z" color={palette.red} radius={2} />
        <Path d="M8 43Q8 39 14 39H70C86 39 97 48 97 56C97 64 86 67 72 67H42C22 67 10 56 8 43Z" fill={palette.blue} />
        <Path d="M19 59H96.5C94 65 84 67 72 67H42Q27 67 19 59Z" fill={palette.blueLight} />
        <Path d="M78 44Q87 45 91 52H79Q76 52 76 49V46Q76 44 78 44Z" fill={palette.white} />
        <Circle cx={37} cy={49} r={4} fill={palette.white} />
        <Circle cx={50} cy={49} r={4} fill={palette.white} />
        <Circle cx={63} cy={49} r={4} fill={palette.white} />
        <RoundedShape d="M44 61H65L41 86H31Z" color={palette.red} radius={2} />
      </G>
      <Path d="M66 91A6 6 0 0 1 67 79A9 9 0 0 1 84 78A6.5 6.5 0 0 1 87 91Z" fill={palette.blueLight} />
    </>
  );
}
