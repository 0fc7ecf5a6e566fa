import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { palette } from "../palette";
import { Stroke } from "../primitives";

export function Toothbrush(): ReactElement {
  return (
    <>
      <G transform="rotate(-38 50 50)">
        <Rect x={63} y={38} width={33} height={19} rx={3} fill={palette.blueLight} />
        <Stroke d="M71 42V55M79.5 42V55M88 42V55" color={palette.blue} width={2} />
        <Path d="M5 52H38Q48 52 56 55H96A4.5 4.5 0 0 1 96 64H56Q48 68 38 68H5A8 8 0 0 1 5 52Z" fill={palette.purple} />
        <Stroke d="M12 60H34" color={palette.white} width={4.5} />
        <Path d="M66 40C57 40 58 27 68 27C77 27 84 29 92 20C102 27 101 40 90 40Z" fill={palette.teal} />
        <Stroke d="M67 33.5Q83 36 92 30" color={palette.white} width={2.5} />
      </G>
      <Circle cx={21} cy={33} r={8} fill={palette.blueLight} />
      <Circle cx={33} cy={17} r={5} fill={palette.blueLight} />
      <Circle cx={76} cy={76} r={7} fill={palette.blueLight} />
    </>
  );
}
