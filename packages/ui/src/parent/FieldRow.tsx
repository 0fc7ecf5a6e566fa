import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFontScale } from "../fontScale";
import { spacing } from "../theme";

type Props = { minColumnWidth?: number; children: ReactNode };

/** Fields side by side. They stack when a narrow window or large text leaves no room. */
export function FieldRow({ minColumnWidth = 136, children }: Props): ReactNode {
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      {Children.map(Children.toArray(children), (field) => (
        <View style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm, rowGap: spacing.md },
  column: { flexGrow: 1, flexShrink: 1 },
});
