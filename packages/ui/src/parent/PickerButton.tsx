import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "../Icon";
import { parentColors, spacing } from "../theme";
import { inputStyles } from "./inputStyles";
import { ParentPressable } from "./ParentPressable";
import { ParentText } from "./ParentText";

type Props = {
  label: string;
  valueText: string;
  onPress: () => void;
  leading?: ReactNode;
  icon?: IconName;
  isInvalid?: boolean;
};

/** Looks like a text field and opens a picker. */
export function PickerButton({ label, valueText, onPress, leading, icon, isInvalid }: Props): ReactNode {
  return (
    <ParentPressable
      label={`${label}, ${valueText}`}
      onPress={onPress}
      style={[inputStyles.frame, styles.frame, isInvalid && inputStyles.invalid]}
    >
      {leading}
      <ParentText style={styles.value}>{valueText}</ParentText>
      {icon && <Icon name={icon} color={parentColors.muted} size={16} />}
    </ParentPressable>
  );
}

const styles = StyleSheet.create({ frame: { gap: 6, paddingVertical: spacing.xs }, value: { flex: 1 } });
