import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useIsLargeText } from "../fontScale";
import { Icon, type IconName } from "../Icon";
import { parentColors, radius, spacing, touchTarget } from "../theme";
import { ParentPressable } from "./ParentPressable";
import { ParentText } from "./ParentText";

const VARIANTS = {
  primary: { backgroundColor: parentColors.primary, tone: "onPrimary" },
  secondary: { backgroundColor: parentColors.divider, tone: "text" },
  danger: { backgroundColor: parentColors.danger, tone: "onPrimary" },
  dangerSecondary: { backgroundColor: parentColors.surface, tone: "danger" },
  text: { backgroundColor: "transparent", tone: "primary" },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
};

export function Button({ label, onPress, variant = "primary", icon, isDisabled, isLoading }: Props): ReactNode {
  const { backgroundColor, tone } = VARIANTS[variant];
  const isLargeText = useIsLargeText();
  return (
    <ParentPressable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, { backgroundColor }]}
    >
      {isLoading && <ActivityIndicator color={parentColors[tone]} aria-hidden />}
      {icon && !isLoading && !isLargeText && <Icon name={icon} color={parentColors[tone]} size={20} />}
      <ParentText variant="bodyBold" tone={tone} isCentered style={styles.label}>
        {label}
      </ParentText>
    </ParentPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget.parent + spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.parent,
  },
  label: { flexShrink: 1, fontSize: 17 },
});
