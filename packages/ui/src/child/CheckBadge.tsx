import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "../Icon";
import { PopIn } from "../motion/PopIn";
import { childColors, radius } from "../theme";

export function CheckBadge({ size, style }: { size: number; style?: StyleProp<ViewStyle> }): ReactNode {
  return (
    <PopIn style={[styles.badge, { width: size, height: size }, style]}>
      <Icon name="checkmark-sharp" color={childColors.textOnDark} size={Math.round(size * 0.72)} />
    </PopIn>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: childColors.success,
  },
});
