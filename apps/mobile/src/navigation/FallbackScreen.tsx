import { HomeIcon, PuzzledCloud } from "@two-skies/artwork";
import { ChildCard, childCardStyle, ChildText, spacing, Sway } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ChildButton } from "@/child/ChildButton";
import { SceneBackground } from "@/child/SceneBackground";

type Props = { title: string; message: string; onGoToToday: () => void };

/** Shown in place of a screen that does not exist or failed to render. */
export function FallbackScreen({ title, message, onGoToToday }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <SceneBackground>
      <SafeAreaView style={styles.screen}>
        <ScrollView contentContainerStyle={styles.content}>
          <Sway style={styles.picture}>
            <PuzzledCloud size={200} />
          </Sway>
          <ChildCard style={styles.card}>
            <ChildText variant="title" role="heading" isCentered>
              {title}
            </ChildText>
            <ChildText isCentered>{message}</ChildText>
          </ChildCard>
          <ChildButton label={t("common.fallback.goToToday")} onPress={onGoToToday} style={styles.button}>
            <HomeIcon home="A" size={44} />
            <HomeIcon home="B" size={44} />
            <ChildText variant="heading" style={styles.buttonLabel}>
              {t("common.fallback.goToToday")}
            </ChildText>
          </ChildButton>
        </ScrollView>
      </SafeAreaView>
    </SceneBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    justifyContent: "center",
    gap: spacing.md,
    padding: spacing.md,
  },
  picture: { alignSelf: "center" },
  card: { gap: spacing.sm, padding: spacing.lg },
  button: {
    ...childCardStyle,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    padding: spacing.md,
  },
  buttonLabel: { flexShrink: 1 },
});
