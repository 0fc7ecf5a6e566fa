import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../theme";
import { useAnnouncement } from "../useAnnouncement";
import { ParentText } from "./ParentText";

type Props = { picture?: ReactNode; title: string; message: string };

/** Names the current step or status. These change without navigation, so the title is announced. */
export function Headline({ picture, title, message }: Props): ReactNode {
  useAnnouncement(title);
  return (
    <View style={styles.headline}>
      {picture && <View style={styles.picture}>{picture}</View>}
      <ParentText variant="title" role="heading" isCentered>
        {title}
      </ParentText>
      <ParentText tone="muted" isCentered>
        {message}
      </ParentText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { width: "100%", maxWidth: 440, alignSelf: "center", gap: spacing.xs },
  picture: { alignItems: "center", marginBottom: spacing.sm },
});
