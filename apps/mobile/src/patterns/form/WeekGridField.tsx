import { ParentText, spacing, touchTarget } from "@two-skies/ui";
import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

type Props = { label: string; role: "group" | "radiogroup"; children: ReactNode };

/** A labelled grid of seven columns. On the narrowest phones its touch targets take part of the screen's padding. */
export function WeekGridField({ label, role, children }: Props): ReactNode {
  const { width } = useWindowDimensions();
  const overflowWidth = Math.max(0, (7 * touchTarget.minimum - width) / 2 + spacing.md);

  return (
    <View style={[styles.field, { marginHorizontal: -overflowWidth }]}>
      <ParentText variant="label" tone="muted" style={{ marginHorizontal: overflowWidth }}>
        {label}
      </ParentText>
      <View role={role} aria-label={label} style={styles.grid}>
        {Children.map(children, (cell) => (
          <View style={styles.cell}>{cell}</View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "14.28%" },
});
