import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { parentColors, radius } from "../theme";

/** The frame of every radio button and checkbox. */
export function getOptionStyle(isChecked: boolean): StyleProp<ViewStyle> {
  return [styles.option, isChecked && styles.checked];
}

const styles = StyleSheet.create({
  option: {
    borderRadius: radius.parent,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: parentColors.surface,
  },
  checked: { borderColor: parentColors.primary },
});
