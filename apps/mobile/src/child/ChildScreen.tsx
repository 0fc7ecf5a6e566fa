import { ChildText, spacing, useChildFontSizes } from "@two-skies/ui";
import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useGoBack } from "@/navigation/useGoBack";
import { RoundButton } from "./RoundButton";
import { SceneBackground, useSkyTextColor, type BackgroundLayout } from "./SceneBackground";
import { TextToSpeechButton } from "./TextToSpeechButton";
import { useChildLayout } from "./useChildLayout";
import { CARD_GAP, DEFAULT_MAX_CONTENT_WIDTH, HEADER_HEIGHT } from "./useContentSize";
import type { GetSpeechText } from "./useSpeech";

/** Cards that fill the screen would show pieces of the scene's characters through their gaps. */
const LAYOUT_WITHOUT_CHARACTERS = {
  isLeftGroundClear: true,
  isRightGroundClear: true,
  isLeftSkyClear: true,
  isRightSkyClear: true,
};

type Props = {
  title?: string;
  getSpeechText: GetSpeechText;
  /** A new value stops the speech, which would describe what is no longer shown. */
  speechKey?: string;
  /** Where the back button leads when the screen was opened by a link. */
  parentHref?: Href;
  maxContentWidth?: number;
  /** By default the scene has no characters. An empty layout shows them all. */
  backgroundLayout?: BackgroundLayout;
  /** A new value scrolls the content back to the top. */
  contentKey?: string;
  /** Stays visible under the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** The frame of every child screen except Today: background, back button, title and text-to-speech button. */
export function ChildScreen({
  title,
  getSpeechText,
  speechKey,
  parentHref = "/",
  backgroundLayout = LAYOUT_WITHOUT_CHARACTERS,
  contentKey,
  maxContentWidth = DEFAULT_MAX_CONTENT_WIDTH,
  footer,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack(parentHref);
  const titleColor = useSkyTextColor();
  const fontSizes = useChildFontSizes();
  const { margin } = useChildLayout();
  const columnStyle = [styles.column, { maxWidth: maxContentWidth, paddingHorizontal: margin }];
  // Half of the space above a footer stays free when the content scrolls.
  const footerGap = footer ? margin / 2 : 0;

  return (
    <SceneBackground {...backgroundLayout}>
      <SafeAreaView style={styles.fill}>
        <View style={[styles.header, { paddingHorizontal: margin }]}>
          <RoundButton icon="chevron-back" label={t("common.back")} onPress={goBack} />
          {title !== undefined && (
            <ChildText
              variant="title"
              role="heading"
              color={titleColor}
              isCentered
              style={[styles.fill, { lineHeight: fontSizes.title + 2 }]}
            >
              {title}
            </ChildText>
          )}
          <TextToSpeechButton key={speechKey} getText={getSpeechText} hintPosition="below" />
        </View>
        <ScrollView
          key={contentKey}
          persistentScrollbar
          tabIndex={0}
          contentContainerStyle={[columnStyle, styles.content, { paddingBottom: margin - footerGap }]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[columnStyle, { paddingTop: footerGap, paddingBottom: margin }]}>{footer}</View>}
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
  column: { width: "100%", alignSelf: "center" },
  // The top padding keeps the ring of a selected card inside the scroll view, which clips.
  content: { flexGrow: 1, gap: CARD_GAP, paddingTop: spacing.xs },
});
