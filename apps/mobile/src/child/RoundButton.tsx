import { childCardStyle, childColors, Icon, radius, touchTarget, type IconName } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ChildButton, type ChildButtonProps } from "./ChildButton";

type Props = Omit<ChildButtonProps, "children" | "style"> & { icon: IconName; size?: number };

export function RoundButton({ icon, size = touchTarget.child, ...buttonProps }: Props): ReactNode {
  return (
    <ChildButton
      {...buttonProps}
      style={[styles.button, { width: size, height: size }, buttonProps.disabled && styles.disabled]}
    >
      <Icon name={icon} color={childColors.text} size={Math.round(size * 0.47)} />
    </ChildButton>
  );
}

const styles = StyleSheet.create({
  button: { ...childCardStyle, borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
  disabled: { opacity: 0.45 },
});
