import type { ReactElement } from "react";
import { Ellipse } from "react-native-svg";
import { palette } from "../palette";
import { Face, RoundedPath, Stroke } from "../primitives";

export function MusicNotes(): ReactElement {
  return (
    <>
      <Stroke d="M39 74V26M85 64V16" color={palette.purpleDark} width={7} />
      <RoundedPath d="M37.5 22L86.5 10V26L37.5 38Z" fill={palette.purpleDark} />
      <Ellipse cx={25} cy={76} rx={18} ry={15} fill={palette.purple} />
      <Ellipse cx={71} cy={66} rx={18} ry={15} fill={palette.purple} />
      <Face x={25} y={74} scale={0.75} />
      <Face x={71} y={64} scale={0.75} />
      <Stroke d="M18 36V16Q20 22 25 23" color={palette.teal} width={3.5} />
      <Ellipse cx={13.5} cy={37} rx={6.5} ry={5.5} fill={palette.teal} />
    </>
  );
}
