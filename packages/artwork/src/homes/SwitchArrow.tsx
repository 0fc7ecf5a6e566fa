import type { ReactElement } from "react";
import { Svg } from "react-native-svg";

import { Stroke } from "../primitives/Stroke";

/** A dashed arc that points to the right. Its height is half of `width`. */
export function SwitchArrow({ width, color }: { width: number; color: string }): ReactElement {
  return (
    <Svg width={width} height={width / 2} viewBox="0 0 60 30" aria-hidden>
      <Stroke d="M4 25Q24-7 49 18" color={color} width={4} dashArray="4 8" />
      <Stroke d="M53 10l2.5 14.5l-14.5-1" color={color} width={4} />
    </Svg>
  );
}
