import { StyleSheet } from "react-native";
import { parentColors, radius, spacing, touchTarget } from "../theme";

export const inputStyles = StyleSheet.create({
  frame: {
    minHeight: touchTarget.parent + spacing.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 12,
    borderRadius: radius.parent,
    borderWidth: 1,
    borderColor: parentColors.fieldBorder,
    backgroundColor: parentColors.surface,
  },
  focused: { borderColor: parentColors.primary },
  invalid: { borderColor: parentColors.danger },
});
