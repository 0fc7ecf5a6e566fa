import { MoodFace } from "@two-skies/artwork";
import type { Mood } from "@two-skies/core";
import { childCardStyle, childColors, ChildText, PopIn, radius, spacing, Sway } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const TAIL_SIZE = 20;

/** The chosen face with its reply in a speech bubble. */
export function MoodReply({ mood, faceSize }: { mood: Mood; faceSize: number }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.reply}>
      <PopIn style={styles.face}>
        <Sway>
          <MoodFace mood={mood} size={faceSize} />
        </Sway>
      </PopIn>
      <View style={[styles.bubble, { minHeight: faceSize, paddingHorizontal: Math.max(faceSize * 0.16, spacing.sm) }]}>
        <View style={styles.tail} />
        <ChildText variant="heading" isCentered>
          {t(`mood.replies.${mood}`)}
        </ChildText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  reply: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  face: { ...childCardStyle, padding: 2, borderRadius: radius.pill },
  bubble: { ...childCardStyle, flex: 1, justifyContent: "center", paddingVertical: spacing.sm },
  tail: {
    position: "absolute",
    left: -TAIL_SIZE / 3,
    width: TAIL_SIZE,
    height: TAIL_SIZE,
    borderRadius: 4,
    backgroundColor: childColors.card,
    transform: [{ rotate: "45deg" }],
  },
});
