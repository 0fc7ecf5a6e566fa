import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function WaterBottle(): ReactElement {
  return (
    <>
      <Rect x={43} y={4} width={14} height={14} rx={5} fill={palette.greenDark} />
      <Stroke d="M64 20C86 10 88 36 67 29" color={palette.greenDark} width={4} />
      <Rect x={25} y={27} width={50} height={69} rx={15} fill={palette.blueLight} />
      <Rect x={31} y={15} width={38} height={16} rx={6} fill={palette.green} />
      <Path d="M25 50Q37 43 50 49T75 48V81Q75 96 60 96H40Q25 96 25 81Z" fill={palette.blue} />
      <Stroke d="M32 42Q32 37 37 36" color={palette.white} width={3.5} />
      <SmilingFace x={50} y={72} scale={0.9} />
    </>
  );
}
