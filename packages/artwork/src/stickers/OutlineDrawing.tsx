import type { ReactElement } from "react";

import { ContourLayer, ShapeLayer } from "./layers";
import type { Drawing } from "./shapes";

const LINE_COLOR = "#8F8672";
const FILL_COLOR = "#F3ECDD";
const FILL_OUTSET = 0.6;
const LINE_OUTSET = FILL_OUTSET + 1.8;
/** Exceeds `LINE_OUTSET` so that each gap also covers the line's antialiased pixels. */
const GAP_OUTSET = LINE_OUTSET + 0.4;
const GAP_LENGTH = 2.6;
const DASH_LENGTH = 4.5;

/**
 * SVG cannot stroke a union of shapes, so paint order produces the outer contour: a solid line around every shape, then
 * the gaps between dashes, then a fill that covers the interior lines. Painting gaps instead of dashes keeps the line
 * around the round caps of stroked shapes.
 */
export function OutlineDrawing({ drawing }: { drawing: Drawing }): ReactElement {
  const fillShapes = drawing.silhouette.map((shape) => ({
    ...shape,
    color: FILL_COLOR,
    strokeWidth: shape.strokeWidth + FILL_OUTSET * 2,
  }));
  return (
    <>
      <ContourLayer drawing={drawing} outset={LINE_OUTSET} stroke={LINE_COLOR} />
      <ContourLayer
        drawing={drawing}
        outset={GAP_OUTSET}
        stroke={FILL_COLOR}
        strokeDasharray={[GAP_LENGTH, DASH_LENGTH]}
        strokeLinecap="butt"
        strokeLinejoin="bevel"
      />
      <ShapeLayer shapes={fillShapes} rotationDegrees={drawing.rotationDegrees} />
    </>
  );
}
