import { PuzzledCloud } from "@two-skies/artwork";
import { spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { PictureMessage } from "@/child/PictureMessage";
import { SceneBackground } from "@/child/SceneBackground";
import { TodayButton } from "@/child/TodayButton";

type Props = { title: string; message: string; onGoToToday: () => void };

/** Shown in place of a screen that does not exist or failed to render. */
export function FallbackScreen({ title, message, onGoToToday }: Props): ReactNode {
  return (
    <SceneBackground>
      <SafeAreaView style={styles.screen}>
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          <PictureMessage Picture={PuzzledCloud} title={title} message={message} />
        </ScrollView>
        <TodayButton onPress={onGoToToday} />
      </SafeAreaView>
    </SceneBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm, padding: spacing.md },
  content: { flexGrow: 1 },
});
