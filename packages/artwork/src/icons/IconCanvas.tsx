import type { ReactElement, ReactNode } from "react";
import { Svg } from "react-native-svg";

type IconCanvasProps = { size: number; children: ReactNode };

/** A square of 100 × 100 units, hidden from screen readers because a text label accompanies every icon. */
export function IconCanvas({ size, children }: IconCanvasProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {children}
    </Svg>
  );
}
