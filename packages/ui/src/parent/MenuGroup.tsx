import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { parentColors, radius, spacing } from "../theme";
import { ParentText } from "./ParentText";

type Props = { title?: string; children: ReactNode };

/** One card with a divider between its rows. */
export function MenuGroup({ title, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <ParentText variant="label" tone="muted" role="heading" style={styles.title}>
          {title}
        </ParentText>
      )}
      <View style={styles.card}>
        {Children.map(Children.toArray(children), (row, index) => (
          <View style={index > 0 && styles.divider}>{row}</View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.xs },
  card: { backgroundColor: parentColors.surface, borderRadius: radius.parent, paddingHorizontal: 14 },
  divider: { borderTopWidth: 1, borderTopColor: parentColors.divider },
});
