import type { ReactElement } from "react";
import { G } from "react-native-svg";

import { CHEEK_COLOR, FACE_COLOR } from "../colors";
import { Stroke } from "./Stroke";

type SmilingFaceProps = { x: number; y: number; scale?: number };

/** Dot eyes, cheeks and a smile centered on (`x`, `y`); 42 units wide at a `scale` of 1. */
export function SmilingFace({ x, y, scale = 1 }: SmilingFaceProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Stroke d="M-17.5 4h2.5M15 4h2.5" color={CHEEK_COLOR} width={6.5} />
      <Stroke d="M-10 -4v1M10 -4v1" color={FACE_COLOR} width={5.6} />
      <Stroke d="M-6 4q6 7 12 0" color={FACE_COLOR} width={2.8} />
    </G>
  );
}
