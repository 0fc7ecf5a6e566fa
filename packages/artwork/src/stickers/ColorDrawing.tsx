import type { ReactElement } from "react";
import { G } from "react-native-svg";

import { ContourLayer, ShapeLayer } from "./layers";
import { PALETTE } from "./palette";
import type { Drawing } from "./shapes";

const EDGE_WIDTH = 4.5;
/** Wider than the edge, so that the whole edge is visible on a white card. */
const SHADOW_WIDTH = EDGE_WIDTH + 1.4;

export function ColorDrawing({ drawing }: { drawing: Drawing }): ReactElement {
  return (
    <>
      <G transform="translate(0 1.1)" opacity={0.11}>
        <ContourLayer drawing={drawing} outset={SHADOW_WIDTH} stroke={PALETTE.ink} />
      </G>
      <ContourLayer drawing={drawing} outset={EDGE_WIDTH} stroke={PALETTE.white} />
      <ShapeLayer shapes={[...drawing.silhouette, ...drawing.details]} rotationDegrees={drawing.rotationDegrees} />
    </>
  );
}
