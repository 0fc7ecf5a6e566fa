import type { ReactElement } from "react";
import { Path, Rect } from "react-native-svg";

import { FACE_COLOR } from "../colors";
import { RoundedShape } from "../primitives/RoundedShape";
import { type SizeProps, SquareSvg } from "../primitives/SquareSvg";
import { Stroke } from "../primitives/Stroke";

export function LockedPackPicture({ size }: SizeProps): ReactElement {
  return (
    <SquareSvg size={size}>
      <Stroke d="M50 27C40 4 20 8 26 21q4 7 24 6C60 4 80 8 74 21q-4 7-24 6Z" color="#F2607F" width={7} />
      <Rect x={14} y={40} width={72} height={54} rx={11} fill="#6CC8EE" />
      <Path d="M14 42h72v10H14Z" fill="#4AAAD8" />
      <Rect x={8} y={28} width={84} height={19} rx={7} fill="#8FDAF7" />
      <Path d="M42 28h16v66H42Z" fill="#FF8FA0" />
      <Stroke d="M40.5 65v-7a9.5 9.5 0 0 1 19 0v7" color="#47507F" width={5.5} />
      <Rect x={32} y={63} width={36} height={27} rx={8} fill="#E0A63A" />
      <Rect x={32} y={62} width={36} height={24} rx={8} fill="#FFD978" />
      <RoundedShape
        d="M50 68.5a3.2 3.2 0 0 1 1 6.2l1 5.3h-4l1-5.3a3.2 3.2 0 0 1 1-6.2Z"
        color={FACE_COLOR}
        radius={0.8}
      />
    </SquareSvg>
  );
}
