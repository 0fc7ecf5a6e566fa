import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../theme";
import { ParentText } from "./ParentText";

type Props = {
  picture: ReactNode;
  title: string;
  message: string;
  /** Actions under the message. */
  children?: ReactNode;
};

/** A picture with a title and a message, centered in the space that is left. */
export function EmptyState({ picture, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <View style={styles.picture}>{picture}</View>
      <ParentText variant="title" role="heading" isCentered>
        {title}
      </ParentText>
      <ParentText tone="muted" isCentered>
        {message}
      </ParentText>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  picture: { alignItems: "center", marginBottom: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.md },
});
