import type { ReactElement } from "react";
import { G, Path, type GProps } from "react-native-svg";

import { CANVAS_SIZE, type Drawing, type Shape } from "./shapes";

type ShapeLayerProps = { shapes: Shape[]; rotationDegrees?: number };

type ContourLayerProps = Pick<GProps, "stroke" | "strokeDasharray" | "strokeLinecap" | "strokeLinejoin"> & {
  drawing: Drawing;
  /** How far the stroke extends beyond the silhouette. */
  outset: number;
};

function formatRotation(rotationDegrees = 0): string {
  return `rotate(${rotationDegrees} ${CANVAS_SIZE / 2} ${CANVAS_SIZE / 2})`;
}

export function ShapeLayer({ shapes, rotationDegrees }: ShapeLayerProps): ReactElement {
  return (
    <G transform={formatRotation(rotationDegrees)}>
      {shapes.map(({ path, color, isFilled, strokeWidth }, index) => (
        <Path
          key={index}
          d={path}
          fill={isFilled ? color : "none"}
          stroke={strokeWidth > 0 ? color : "none"}
          strokeWidth={strokeWidth}
        />
      ))}
    </G>
  );
}

/** Strokes every silhouette shape. Shapes with the same `strokeWidth` share one node. */
export function ContourLayer({ drawing, outset, ...strokeProps }: ContourLayerProps): ReactElement {
  const pathByStrokeWidth = new Map<number, string>();
  for (const { path, strokeWidth } of drawing.silhouette) {
    pathByStrokeWidth.set(strokeWidth, (pathByStrokeWidth.get(strokeWidth) ?? "") + path);
  }
  return (
    <G transform={formatRotation(drawing.rotationDegrees)} fill="none" {...strokeProps}>
      {[...pathByStrokeWidth].map(([strokeWidth, path]) => (
        <Path key={strokeWidth} d={path} strokeWidth={strokeWidth + outset * 2} />
      ))}
    </G>
  );
}
