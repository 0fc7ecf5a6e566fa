import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { parentColors, radius, spacing } from "../theme";
import { SectionTitle } from "./SectionTitle";

type Props = { title?: string; children: ReactNode };

/** One card with a divider between its rows. */
export function MenuGroup({ title, children }: Props): ReactNode {
  return (
    <View style={styles.group}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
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
  card: { backgroundColor: parentColors.surface, borderRadius: radius.parent, paddingHorizontal: 14 },
  divider: { borderTopWidth: 1, borderTopColor: parentColors.divider },
});
