import { BagPicture } from "@two-skies/artwork";
import { ChildCard, ChildText, spacing, Sway } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

export function PackingEmptyState({ title, message }: { title: string; message: string }): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <Sway>
        <BagPicture size={height * 0.28} />
      </Sway>
      <ChildCard style={styles.card}>
        <ChildText variant="title" role="heading" isCentered>
          {title}
        </ChildText>
        <ChildText isCentered>{message}</ChildText>
      </ChildCard>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingBottom: spacing.xl,
  },
  card: { width: "100%", maxWidth: 440, gap: spacing.sm, padding: spacing.lg },
});
