import { Children, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { spacing } from "../theme";

const MIN_COLUMN_WIDTH = 136;

/** Fields side by side. They stack when large text leaves no room. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(Children.toArray(children), (field) => (
        <View style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * fontScale }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
