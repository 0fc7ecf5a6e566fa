import type { ReactElement } from "react";
import { G } from "react-native-svg";

import { CHEEK_COLOR, FACE_COLOR } from "../colors";
import { CloudShape } from "../primitives/CloudShape";
import { type SizeProps, SquareSvg } from "../primitives/SquareSvg";
import { Stroke } from "../primitives/Stroke";

export function PuzzledCloud({ size }: SizeProps): ReactElement {
  return (
    <SquareSvg size={size}>
      <G transform="translate(49 62)">
        <CloudShape />
      </G>
      <Stroke d="M27 70h2.5M62.5 70h2.5" color={CHEEK_COLOR} width={6.5} />
      <Stroke d="M36 62v1M56 62v1" color={FACE_COLOR} width={5.6} />
      <Stroke d="M32 55.5l7-1M52 52q4.5-3.5 9 0M40 73q3-3.5 6-1t6-1.5" color={FACE_COLOR} width={2.4} />
      <Stroke d="M73 15c2-10 18-8 17 2c-.5 6-8 5-9.5 12M79 37.5h.01" color="#F3C566" width={5.5} />
      <Stroke d="M14 33l-4-4M24 26l-2-5.5" color="#8CCBFF" width={3.2} />
    </SquareSvg>
  );
}
