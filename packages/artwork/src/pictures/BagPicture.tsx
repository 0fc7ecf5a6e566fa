import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { SmilingFace } from "../primitives/SmilingFace";
import { type SizeProps, SquareSvg } from "../primitives/SquareSvg";
import { Stroke } from "../primitives/Stroke";

export function BagPicture({ size }: SizeProps): ReactElement {
  return (
    <SquareSvg size={size}>
      <Stroke d="M38 20v-3q0-9 12-9t12 9v3" color="#1C7C71" width={6} />
      <Rect x={7} y={53} width={86} height={33} rx={10} fill="#1C7C71" />
      <Path d="M17 46q0-29 33-29t33 29v36q0 13-13 13H30q-13 0-13-13Z" fill="#3DBDAB" />
      <Rect x={28} y={62} width={44} height={25} rx={8} fill="#FFF1D0" />
      <Stroke d="M35 70h30M59 70v7" color="#F2605C" width={3.5} />
      <SmilingFace x={50} y={44} />
    </SquareSvg>
  );
}
