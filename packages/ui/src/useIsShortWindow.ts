import { useWindowDimensions } from "react-native";
import { useFontScale } from "./fontScale";

const MIN_REGULAR_HEIGHT = 700;

/** True on the smallest devices and with large text, where pictures shrink or give way to the controls. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT * useFontScale();
}
