import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";
import { palette } from "../palette";
import { Face, RoundedPath, Stroke } from "../primitives";

export function Ballerina(): ReactElement {
  return (
    <>
      <Stroke d="M47 68V90M56 68L69 78L54 83" color={palette.brownLight} width={6} />
      <Stroke d="M47 89V94M56 82.5L52 84" color={palette.pinkDark} width={6.5} />
      <Stroke d="M43 47Q26 48 14 38M57 47Q80 40 77 18" color={palette.brownLight} width={6} />
      <Path
        d="M42 56H58Q76 57 84 66Q82 73 74 71Q70 78 62 74Q56 80 50 75Q44 80 38 74Q30 78 26 71Q18 73 16 66Q24 57 42 56Z"
        fill={palette.pink}
      />
      <RoundedPath d="M42 45H58L56 59Q50 62 44 59Z" fill={palette.pinkDark} />
      <Circle cx={50} cy={9} r={7} fill={palette.brownDark} />
      <Circle cx={50} cy={27} r={17} fill={palette.brownDark} />
      <Path d="M34.5 29Q45 27 50 19Q55 27 65.5 29A15.5 15 0 0 1 34.5 29Z" fill={palette.brownLight} />
      <Stroke d="M44 12Q50 10 56 12" color={palette.pink} width={3.5} />
      <Face x={50} y={32} scale={0.7} />
    </>
  );
}
