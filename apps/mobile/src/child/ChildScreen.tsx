import { ChildText, spacing, touchTarget } from "@two-skies/ui";
import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useGoBack } from "@/navigation/useGoBack";
import { RoundButton } from "./RoundButton";
import { SceneBackground, useSkyTextColor } from "./SceneBackground";
import { TextToSpeechButton } from "./TextToSpeechButton";
import { useChildLayout } from "./useChildLayout";
import { CARD_GAP, DEFAULT_MAX_CONTENT_WIDTH, HEADER_HEIGHT } from "./useContentSize";
import type { GetSpeechText } from "./useSpeech";

type Props = {
  title?: string;
  getSpeechText: GetSpeechText;
  /** Where the back button leads when the screen was opened by a link. */
  parentHref?: Href;
  maxContentWidth?: number;
  /** The background's ground line, in points from the top of the window. */
  horizonY?: number;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of every child screen except Today: background, back button, title and text-to-speech button. */
export function ChildScreen({
  title,
  getSpeechText,
  parentHref = "/",
  horizonY,
  maxContentWidth = DEFAULT_MAX_CONTENT_WIDTH,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack(parentHref);
  const titleColor = useSkyTextColor();
  const { isCompact, margin } = useChildLayout();
  const columnStyle = [styles.column, { maxWidth: maxContentWidth, paddingHorizontal: margin, paddingBottom: margin }];

  return (
    <SceneBackground horizonY={horizonY}>
      <SafeAreaView style={styles.fill}>
        <View style={[styles.header, { paddingHorizontal: margin }]}>
          <RoundButton icon="chevron-back" label={t("common.back")} onPress={goBack} />
          {title !== undefined && (
            <ChildText
              variant={isCompact ? "heading" : "title"}
              role="heading"
              color={titleColor}
              isCentered
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </ChildText>
          )}
          <TextToSpeechButton getText={getSpeechText} hintPosition="below" />
        </View>
        <ScrollView tabIndex={0} contentContainerStyle={[columnStyle, styles.content]}>
          {children}
        </ScrollView>
        {footer && <View style={columnStyle}>{footer}</View>}
      </SafeAreaView>
    </SceneBackground>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    zIndex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    minHeight: HEADER_HEIGHT - spacing.xs,
  },
  // Two lines are as tall as the buttons.
  title: { flex: 1, lineHeight: touchTarget.child / 2 },
  column: { width: "100%", alignSelf: "center" },
  // The top padding keeps the ring of a selected card inside the scroll view, which clips.
  content: { flexGrow: 1, gap: CARD_GAP, paddingTop: spacing.xs },
});
