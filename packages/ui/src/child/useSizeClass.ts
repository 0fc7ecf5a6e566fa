import { useWindowDimensions } from "react-native";
import { isTabletSize } from "../isTabletSize";

const MIN_REGULAR_PHONE_SIZE = { width: 360, height: 700 };
const MIN_LARGE_TABLET_SIDE = 700;

export type SizeClass = "compact" | "regular" | "large";

/** Selects the sizes of text and pictures on child screens. A small tablet is "regular", like most phones. */
export function useSizeClass(): SizeClass {
  const { width, height } = useWindowDimensions();
  if (isTabletSize({ width, height })) return Math.min(width, height) < MIN_LARGE_TABLET_SIDE ? "regular" : "large";
  return width < MIN_REGULAR_PHONE_SIZE.width || height < MIN_REGULAR_PHONE_SIZE.height ? "compact" : "regular";
}
