import type { ReactElement, ReactNode } from "react";
import { Svg } from "react-native-svg";

export type SizeProps = { size: number };

/** A decorative canvas of `size` points with a 100 x 100 coordinate system. */
export function SquareSvg({ size, children }: SizeProps & { children: ReactNode }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      {children}
    </Svg>
  );
}
