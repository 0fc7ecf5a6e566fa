import { isTabletSize, parentColors } from "@two-skies/ui";
import { Dimensions } from "react-native";

/** Screens draw their own headers. A cross-fade is also the transition that reduce-motion asks for. */
export const STACK_OPTIONS = {
  headerShown: false,
  // The app config cannot tell an Android tablet from a phone.
  orientation: isTabletSize(Dimensions.get("screen")) ? "default" : "portrait_up",
  animation: "fade",
  animationDuration: 200,
  contentStyle: { backgroundColor: parentColors.background },
} as const;
