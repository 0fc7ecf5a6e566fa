import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { HOME_COLORS } from "../colors";
import { type SizeProps, SquareSvg } from "../primitives/SquareSvg";
import { Stroke } from "../primitives/Stroke";

export function CalendarPicture({ size }: SizeProps): ReactElement {
  return (
    <SquareSvg size={size}>
      <Rect x={8} y={20} width={84} height={74} rx={16} fill="#C9D8EE" />
      <Rect x={8} y={14} width={84} height={74} rx={16} fill="#EAF2FC" />
      <Path d="M8 39v-9a16 16 0 0 1 16-16h52a16 16 0 0 1 16 16v9Z" fill="#F2605C" />
      <Stroke d="M31 9v14M69 9v14" color="#47507F" width={8} />
      <Stroke d="M27 53h.01M50 53h.01M73 74h.01" color={HOME_COLORS.A.roof} width={15} />
      <Stroke d="M73 53h.01M27 74h.01M50 74h.01" color={HOME_COLORS.B.roof} width={15} />
    </SquareSvg>
  );
}
