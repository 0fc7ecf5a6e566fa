import type { ReactElement } from "react";
import { Ellipse } from "react-native-svg";

import { RoundedShape } from "../../primitives/RoundedShape";
import { SmilingFace } from "../../primitives/SmilingFace";
import { Stroke } from "../../primitives/Stroke";
import { palette } from "../palette";

export function MusicNotes(): ReactElement {
  return (
    <>
      <Stroke d="M39 74V26M85 64V16" color={palette.purpleDark} width={7} />
      <RoundedShape d="M37.5 22L86.5 10V26L37.5 38Z" color={palette.purpleDark} radius={2} />
      <Ellipse cx={25} cy={76} rx={18} ry={15} fill={palette.purple} />
      <Ellipse cx={71} cy={66} rx={18} ry={15} fill={palette.purple} />
      <SmilingFace x={25} y={76} scale={0.65} />
      <SmilingFace x={71} y={66} scale={0.65} />
      <Stroke d="M18 36V16Q20 22 25 23" color={palette.teal} width={3.5} />
      <Ellipse cx={13.5} cy={37} rx={6.5} ry={5.5} fill={palette.teal} />
    </>
  );
}
