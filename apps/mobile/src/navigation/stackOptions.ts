import { parentColors } from "@two-skies/ui";

/** Screens draw their own headers. A cross-fade is also the transition that reduce-motion asks for. */
export const STACK_OPTIONS = {
  headerShown: false,
  animation: "fade",
  animationDuration: 200,
  contentStyle: { backgroundColor: parentColors.background },
} as const;
