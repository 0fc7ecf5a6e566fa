import type { ReactElement } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";
import { palette } from "./palette";

type StrokeProps = { d: string; color: string; width: number };

/** An unfilled path with round caps and joins. */
export function Stroke({ d, color, width }: StrokeProps): ReactElement {
  return <Path d={d} fill="none" stroke={color} strokeWidth={width} strokeLinecap="round" strokeLinejoin="round" />;
}

type RoundedPathProps = { d: string; fill: string };

/** A filled path whose corners are rounded by a stroke of the same color, which extends it by 2 units. */
export function RoundedPath({ d, fill }: RoundedPathProps): ReactElement {
  return <Path d={d} fill={fill} stroke={fill} strokeWidth={4} strokeLinejoin="round" />;
}

type FaceProps = { x: number; y: number; scale?: number };

/** A smiling face, 36 units wide at `scale` 1. `x` and `y` are the midpoint between the eyes. */
export function Face({ x, y, scale = 1 }: FaceProps): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Ellipse cx={-14} cy={5.5} rx={4} ry={2.8} fill={palette.redLight} />
      <Ellipse cx={14} cy={5.5} rx={4} ry={2.8} fill={palette.redLight} />
      <Circle cx={-9} r={2.8} fill={palette.ink} />
      <Circle cx={9} r={2.8} fill={palette.ink} />
      <Stroke d="M-4 4.5Q0 9 4 4.5" color={palette.ink} width={2.3} />
    </G>
  );
}
