import type { ReactElement } from "react";

import { Stroke } from "./Stroke";

type RoundedShapeProps = { d: string; color: string; radius: number };

/** A filled path that is expanded by `radius` on every side, which rounds its corners. */
export function RoundedShape({ d, color, radius }: RoundedShapeProps): ReactElement {
  return <Stroke d={d} color={color} fill={color} width={radius * 2} />;
}
