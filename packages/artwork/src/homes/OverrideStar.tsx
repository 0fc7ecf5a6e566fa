import type { ReactElement } from "react";
import { Path, Svg } from "react-native-svg";

import { MARKER_COLORS } from "../colors";
import type { SizeProps } from "../primitives/SquareSvg";
import { OVERRIDE_STAR_PATH } from "./overrideStarPath";

export function OverrideStar({ size }: SizeProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 12 12" aria-hidden>
      <Path d={OVERRIDE_STAR_PATH} fill={MARKER_COLORS.override} />
    </Svg>
  );
}
