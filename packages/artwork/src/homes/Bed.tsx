import type { Home } from "@two-skies/core";
import { memo, type ReactElement } from "react";
import { Path, Rect, Svg } from "react-native-svg";

import { HOME_COLORS, HOME_SHADES } from "../colors";
import { Stroke } from "../primitives/Stroke";

const VIEW_WIDTH = 64;
const VIEW_HEIGHT = 44;
export const BED_ASPECT_RATIO = VIEW_WIDTH / VIEW_HEIGHT;

/** A bed in side view. The blanket is plain around 62% x, 45% y, where the caller overlays a numeral. */
export const Bed = memo(function Bed({ home, width }: { home: Home; width: number }): ReactElement {
  return (
    <Svg width={width} height={width / BED_ASPECT_RATIO} viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`} aria-hidden>
      <Rect x={5} y={22} width={54} height={10} fill="#D9E6F5" />
      <Stroke d="M13 12.5h11v11H13a5.5 5.5 0 0 1 0-11Z" color="#B7C9E2" width={1.3} fill="#FFFFFF" />
      <Rect x={4} y={30} width={56} height={8} fill="#DDA56B" />
      <Path d="M22 14q0-7 8-7h16q12 0 12 12v12H22Z" fill={HOME_COLORS[home].symbol} />
      <Path d="M22 30.5h36q0 4-4 4H26q-4 0-4-4Z" fill={HOME_SHADES[home].symbolShadow} />
      <Rect x={19.5} y={7} width={6.5} height={27.5} rx={3.25} fill={HOME_COLORS[home].roof} />
      <Stroke d="M4 8v33M60.5 22v19" color="#B9783F" width={5} />
      <Stroke d="M4 5h.01M60.5 19.5h.01" color="#DDA56B" width={7} />
    </Svg>
  );
});
