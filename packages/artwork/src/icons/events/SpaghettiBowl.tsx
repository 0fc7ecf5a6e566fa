import type { ReactElement } from "react";
import { Circle, Path, Rect } from "react-native-svg";
import { palette } from "../palette";
import { Face, Stroke } from "../primitives";

export function SpaghettiBowl(): ReactElement {
  return (
    <>
      <Stroke d="M76 27L90 8" color={palette.gray} width={5} />
      <Stroke d="M59 38L69 24Q72 21 76 24L79 26Q82 29 80 32L70 46M75 28L65 42" color={palette.gray} width={3} />
      <Path d="M15 56C15 22 81 22 83 56Z" fill={palette.yellow} />
      <Stroke
        d="M24 54Q26 42 37 39M34 54Q37 46 46 46M74 54Q72 44 63 40M63 54Q61 48 55 46"
        color={palette.yellowDark}
        width={2.5}
      />
      <Path d="M31 34Q47 20 65 34Q66 41 59 40Q55 47 49 42Q43 45 40 40Q31 42 31 34Z" fill={palette.red} />
      <Circle cx={41} cy={27} r={7.5} fill={palette.brownDark} />
      <Circle cx={55} cy={26} r={7.5} fill={palette.brownDark} />
      <Stroke d="M19 30Q14 25 19 20T19 10" color={palette.gray} width={3} />
      <Rect x={34} y={83} width={32} height={9} rx={4} fill={palette.blueDark} />
      <Path d="M9 56H91C91 76 74 87 50 87S9 76 9 56Z" fill={palette.blue} />
      <Stroke d="M9 55H91" color={palette.blueDark} width={6} />
      <Face x={50} y={69} />
    </>
  );
}
