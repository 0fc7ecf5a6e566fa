import { useSizeClass, type SizeClass } from "./useSizeClass";

export type ChildTextVariant = "caption" | "label" | "body" | "bodyBold" | "heading" | "title" | "display";

const FONT_SIZES: Record<SizeClass, Record<ChildTextVariant, number>> = {
  compact: { caption: 12, label: 13, body: 15, bodyBold: 15, heading: 17, title: 21, display: 30 },
  regular: { caption: 13, label: 15, body: 17, bodyBold: 17, heading: 20, title: 26, display: 36 },
  large: { caption: 18, label: 20, body: 22, bodyBold: 22, heading: 28, title: 38, display: 54 },
};

/** The size of each `ChildText` variant in the current window, before the system's font scale. */
export function useChildFontSizes(): Record<ChildTextVariant, number> {
  return FONT_SIZES[useSizeClass()];
}
