import { OverrideStar } from "@two-skies/artwork";
import { ChildText, useChildFontSizes } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { badgeStyle } from "./badgeStyle";
import { getExceptionLabel } from "./describeDay";

/** The star and the label of an override or a holiday. */
export function ExceptionBadge({ exception }: { exception: { label: string } }): ReactNode {
  const fontSizes = useChildFontSizes();

  return (
    <View style={styles.badge}>
      <View>
        <OverrideStar size={fontSizes.heading} />
      </View>
      <ChildText variant="label" style={styles.label}>
        {getExceptionLabel(exception)}
      </ChildText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { ...badgeStyle, backgroundColor: "#FFE3EC" },
  label: { flexShrink: 1 },
});
