import type { GridPosition } from "@two-skies/core";
import { childColors, fontFamilies } from "@two-skies/ui";
import type { TextStyle, ViewStyle } from "react-native";

/** The lengths of a reference cell at the default text size. A real cell is this one, scaled to fit. */
const REFERENCE_CELL = { width: 49, height: 62, lineHeight: 20, fontSize: 17 };

export type CellMetrics = {
  width: number;
  height: number;
  /** The space between the edge of a cell and its tinted background. */
  inset: number;
  cornerRadius: number;
  fontSize: number;
  lineHeight: number;
  textTop: number;
  iconSize: number;
  iconTop: number;
  starSize: number;
  starTop: number;
  dotRadius: number;
  dotCenterY: number;
};

/** The height that a cell of `width` × `height` needs to hold its number at `fontScale` above the same icon. */
export function getEnlargedCellHeight(width: number, height: number, fontScale: number): number {
  return Math.max(height, getCellScale(width, height, 1) * getReferenceHeight(fontScale));
}

function getCellScale(width: number, height: number, fontScale: number): number {
  return Math.min(width / REFERENCE_CELL.width, height / getReferenceHeight(fontScale));
}

function getReferenceHeight(fontScale: number): number {
  return REFERENCE_CELL.height + REFERENCE_CELL.lineHeight * (fontScale - 1);
}

/** Centers the number, the home icon and the event dot in a day cell. The text and the artwork layer share the result. */
export function getCellMetrics(width: number, height: number, fontScale = 1): CellMetrics {
  const scale = getCellScale(width, height, fontScale);
  const inset = 2 * scale;
  const lineHeight = REFERENCE_CELL.lineHeight * scale * fontScale;
  const dotRadius = 4 * scale;
  const iconSize = Math.min(width * 0.76, height - lineHeight - 14 * scale);
  const textTop = (height - lineHeight - iconSize) / 2 - 2.5 * scale;
  const iconTop = textTop + lineHeight;

  return {
    width,
    height,
    inset,
    cornerRadius: 15 * scale,
    fontSize: REFERENCE_CELL.fontSize * scale * fontScale,
    lineHeight,
    textTop,
    iconSize,
    iconTop,
    starSize: 16 * scale,
    // An enlarged number reaches the corner of the cell, so the star moves down beside the roof.
    starTop: fontScale > 1 ? iconTop - inset : 0,
    dotRadius,
    // In a short cell the dot overlaps the bottom edge of the icon.
    dotCenterY: Math.min(iconTop + iconSize + dotRadius * 1.4, height - inset - dotRadius * 1.6),
  };
}

export function getCellStyle({ width, height, cornerRadius, textTop }: CellMetrics, position: GridPosition): ViewStyle {
  return {
    position: "absolute",
    left: position.columnIndex * width,
    top: position.rowIndex * height,
    width,
    height,
    paddingTop: textTop,
    borderRadius: cornerRadius,
  };
}

/** `fontSize` already includes the font scale, so the text must set `allowFontScaling={false}`. */
export function getDayNumberStyle({ fontSize, lineHeight }: CellMetrics): TextStyle {
  return { color: childColors.text, fontFamily: fontFamilies.childBold, fontSize, lineHeight, textAlign: "center" };
}
