import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useChildLayout } from "./useChildLayout";

export const HEADER_HEIGHT = 76;
export const CARD_GAP = 12;
export const DEFAULT_MAX_CONTENT_WIDTH = 840;

export type Size = { width: number; height: number };

type Options = { maxContentWidth?: number; footerHeight?: number };

/** The area that the children of a `ChildScreen` can fill without scrolling. It is known before the first layout. */
export function useContentSize({ maxContentWidth = DEFAULT_MAX_CONTENT_WIDTH, footerHeight }: Options = {}): Size {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { margin } = useChildLayout();
  const footerSpace = footerHeight === undefined ? 0 : footerHeight + margin;
  return {
    width: Math.min(width - left - right, maxContentWidth) - 2 * margin,
    height: height - top - bottom - HEADER_HEIGHT - margin - footerSpace,
  };
}
