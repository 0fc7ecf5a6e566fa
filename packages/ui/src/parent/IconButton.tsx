import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, type IconName } from "../Icon";
import { parentColors, touchTarget } from "../theme";
import { ParentPressable } from "./ParentPressable";
import type { TextTone } from "./ParentText";

type Props = { label: string; icon: IconName; onPress: () => void; tone?: TextTone; isDisabled?: boolean };

export function IconButton({ label, icon, onPress, tone = "text", isDisabled }: Props): ReactNode {
  return (
    <ParentPressable label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} color={parentColors[tone]} size={24} />
    </ParentPressable>
  );
}

const styles = StyleSheet.create({
  button: { width: touchTarget.parent, height: touchTarget.parent, alignItems: "center", justifyContent: "center" },
});
