import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "../Icon";
import { parentColors, radius, spacing } from "../theme";
import { useAnnouncement } from "../useAnnouncement";
import { ParentText } from "./ParentText";

const TONES = {
  info: { icon: "information-circle", color: parentColors.muted },
  success: { icon: "checkmark-circle", color: parentColors.success },
  warning: { icon: "alert-circle", color: parentColors.primary },
  danger: { icon: "warning", color: parentColors.danger },
} as const;

type Props = {
  message: string;
  tone?: keyof typeof TONES;
  /** Actions under the message. */
  children?: ReactNode;
};

/** A message that the screen reader announces, unless its tone is "info". */
export function Banner({ message, tone = "info", children }: Props): ReactNode {
  const { icon, color } = TONES[tone];
  useAnnouncement(tone === "info" ? undefined : message);
  return (
    <View style={[styles.banner, tone !== "info" && { borderColor: color }]}>
      <View style={styles.row}>
        <Icon name={icon} color={color} />
        <ParentText role={tone === "info" ? undefined : "alert"} style={styles.message}>
          {message}
        </ParentText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    gap: 12,
    padding: 12,
    borderRadius: radius.parent,
    borderWidth: 1,
    borderColor: parentColors.divider,
    backgroundColor: parentColors.surface,
  },
  row: { flexDirection: "row", gap: spacing.sm },
  message: { flex: 1, minWidth: 0 },
});
