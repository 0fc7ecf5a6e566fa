import type { ReactElement } from "react";
import { Circle, Ellipse } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function TeddyBear(): ReactElement {
  return (
    <>
      <Stroke d="M36 60L19 67M64 60L81 67" color={palette.brown} width={14} />
      <Ellipse cx={50} cy={71} rx={21} ry={21} fill={palette.brown} />
      <Ellipse cx={50} cy={75} rx={12} ry={12} fill={palette.brownLight} />
      <Circle cx={28} cy={84} r={12} fill={palette.brown} />
      <Circle cx={72} cy={84} r={12} fill={palette.brown} />
      <Circle cx={27} cy={85} r={6.5} fill={palette.brownLight} />
      <Circle cx={73} cy={85} r={6.5} fill={palette.brownLight} />
      <Circle cx={28} cy={15} r={11} fill={palette.brown} />
      <Circle cx={72} cy={15} r={11} fill={palette.brown} />
      <Circle cx={28} cy={15} r={5.5} fill={palette.brownLight} />
      <Circle cx={72} cy={15} r={5.5} fill={palette.brownLight} />
      <Ellipse cx={50} cy={33} rx={27} ry={24} fill={palette.brown} />
      <Ellipse cx={50} cy={41} rx={11} ry={9} fill={palette.brownLight} />
      <Circle cx={38} cy={31} r={3} fill={palette.ink} />
      <Circle cx={62} cy={31} r={3} fill={palette.ink} />
      <Ellipse cx={31.5} cy={39} rx={4} ry={3} fill={palette.redLight} />
      <Ellipse cx={68.5} cy={39} rx={4} ry={3} fill={palette.redLight} />
      <Ellipse cx={50} cy={37.5} rx={4} ry={3} fill={palette.ink} />
      <Stroke d="M46 44Q50 47.5 54 44" color={palette.ink} width={2} />
      <RoundedShape d="M39 54L61 64V54L39 64Z" color={palette.red} radius={2} />
      <Circle cx={50} cy={59} r={4} fill={palette.redDark} />
    </>
  );
}
