import { childColors, Icon, PopIn, radius } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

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
