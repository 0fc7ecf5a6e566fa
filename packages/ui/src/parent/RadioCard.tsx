import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../Icon";
import { parentColors, spacing } from "../theme";
import { getOptionStyle } from "./getOptionStyle";
import { ParentPressable } from "./ParentPressable";
import { ParentText } from "./ParentText";

type Props = {
  title: string;
  description?: string;
  isChecked: boolean;
  onPress: () => void;
  /** A picture between the title and the description. */
  children?: ReactNode;
};

export function RadioCard({ title, description, isChecked, onPress, children }: Props): ReactNode {
  return (
    <ParentPressable
      role="radio"
      label={title}
      accessibilityHint={description}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.card, getOptionStyle(isChecked)]}
    >
      <View style={styles.header}>
        <ParentText variant="bodyBold" style={styles.title}>
          {title}
        </ParentText>
        {isChecked && <Icon name="checkmark-circle" color={parentColors.primary} size={20} />}
      </View>
      {children}
      {description !== undefined && (
        <ParentText variant="caption" tone="muted">
          {description}
        </ParentText>
      )}
    </ParentPressable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: 6,
    padding: 10,
  },
  header: { flexDirection: "row", alignItems: "center", marginRight: -spacing.xs },
  title: { flex: 1 },
});
