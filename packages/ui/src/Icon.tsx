import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; color: string; size?: number };

/** Decorative: the control around it carries the label. */
export function Icon({ name, color, size = 22 }: Props): ReactNode {
  return <Ionicons name={name} color={color} size={size} aria-hidden />;
}
