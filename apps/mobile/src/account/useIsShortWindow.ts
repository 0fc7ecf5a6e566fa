import { useWindowDimensions } from "react-native";

/** True on the smallest devices, where pictures shrink or give way to the controls. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < 700;
}
