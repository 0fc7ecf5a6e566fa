import { ChildCard, ChildText, spacing, Sway, useFontScale } from "@two-skies/ui";
import type { ComponentType, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

const PICTURE_HEIGHT_RATIO = 0.3;

type Props = { Picture: ComponentType<{ size: number }>; title: string; message: string };

/** An empty or error state. The picture shrinks to make room for large text. */
export function PictureMessage({ Picture, title, message }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();

  return (
    <View style={styles.container}>
      <Sway>
        <Picture size={(height * PICTURE_HEIGHT_RATIO) / fontScale} />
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
  card: { width: "100%", maxWidth: 520, gap: spacing.sm, padding: spacing.lg },
});
