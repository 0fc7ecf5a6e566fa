import type { StickerId } from "@two-skies/core";
import { memo, type ReactElement } from "react";
import { G, Svg } from "react-native-svg";

import { ColorDrawing } from "./ColorDrawing";
import { DRAWINGS } from "./drawings";
import { OutlineDrawing } from "./OutlineDrawing";

/** The canvas, plus a margin for the die-cut edge and its shadow. */
const VIEW_BOX = "-6 -5 112 112";

type StickerProps = {
  stickerId: StickerId;
  /** Width and height in points. */
  size: number;
  /** Shows the dashed outline of an unearned sticker. */
  isOutline?: boolean;
};

/** Decorative: the parent element provides the accessibility label. */
export const Sticker = memo(function Sticker({ stickerId, size, isOutline = false }: StickerProps): ReactElement {
  const drawing = DRAWINGS[stickerId];
  return (
    <Svg width={size} height={size} viewBox={VIEW_BOX} aria-hidden>
      <G strokeLinecap="round" strokeLinejoin="round">
        {isOutline ? <OutlineDrawing drawing={drawing} /> : <ColorDrawing drawing={drawing} />}
      </G>
    </Svg>
  );
});
