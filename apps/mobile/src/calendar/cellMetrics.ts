import type { GridPosition } from "@two-skies/core";
import { childColors, fontFamilies } from "@two-skies/ui";
import type { TextStyle, ViewStyle } from "react-native";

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
  dotRadius: number;
  dotCenterY: number;
};

/** Centers the number, the home icon and the event dot in a day cell. The text and the artwork layer share the result. */
export function getCellMetrics(width: number, height: number): CellMetrics {
  const scale = Math.min(width / 49, height / 62);
  const inset = 2 * scale;
  const lineHeight = 20 * scale;
  const dotRadius = 4 * scale;
  const iconSize = Math.min(width * 0.76, height - lineHeight - 11 * scale);
  const textTop = (height - lineHeight - iconSize) / 2 - 2.5 * scale;
  const iconTop = textTop + lineHeight;

  return {
    width,
    height,
    inset,
    cornerRadius: 15 * scale,
    fontSize: 17 * scale,
    lineHeight,
    textTop,
    iconSize,
    iconTop,
    starSize: 16 * scale,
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

export function getDayNumberStyle({ fontSize, lineHeight }: CellMetrics): TextStyle {
  return { color: childColors.text, fontFamily: fontFamilies.childBold, fontSize, lineHeight, textAlign: "center" };
}
