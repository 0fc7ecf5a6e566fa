import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function Ballerina(): ReactElement {
  return (
    <>
      <Stroke d="M46 70V89M57 70L69 80L56 85" color={palette.brown} width={7} />
      <Stroke d="M46 89V93M57 84.5L54 86" color={palette.pinkDark} width={7.5} />
      <Stroke d="M43 51Q25 52 13 41M57 51Q82 44 79 21" color={palette.brown} width={7} />
      <Path
        d="M50 58L86 66Q84 76 76 75Q70 82 62 78Q56 83 50 79Q44 83 38 78Q30 82 24 75Q16 76 14 66Z"
        fill={palette.pinkDark}
      />
      <Path
        d="M42 57H58Q78 57 88 65Q84 72 75 69Q70 76 62 72Q56 78 50 73Q44 78 38 72Q30 76 25 69Q16 72 12 65Q22 57 42 57Z"
        fill={palette.pink}
      />
      <RoundedShape d="M42 48H58L56 61Q50 64 44 61Z" color={palette.pinkDark} radius={2} />
      <Circle cx={50} cy={9} r={7} fill={palette.ink} />
      <Circle cx={50} cy={29} r={19} fill={palette.ink} />
      <Path d="M32.5 31Q45 29 50 20Q55 29 67.5 31A17.5 17 0 0 1 32.5 31Z" fill={palette.brown} />
      <Stroke d="M44 12Q50 10 56 12" color={palette.pink} width={3.5} />
      <SmilingFace x={50} y={37} scale={0.65} />
    </>
  );
}
