import type { ReactElement } from "react";
import { Path } from "react-native-svg";

type StrokeProps = { d: string; color: string; width: number; fill?: string; opacity?: number; dashArray?: string };

/** A path with round caps and joins. A subpath such as `M10 10h.01` draws a dot, so one node can hold many dots. */
export function Stroke({ d, color, width, fill = "none", opacity, dashArray }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill={fill}
      opacity={opacity}
      stroke={color}
      strokeWidth={width}
      strokeDasharray={dashArray}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
