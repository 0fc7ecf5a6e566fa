import { House } from "@two-skies/artwork";
import { ChildCard, childCardStyle, ChildText, spacing } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { ChildButton } from "@/child/ChildButton";
import { SceneBackground } from "@/child/SceneBackground";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import { describeCountdown } from "./describeToday";
import { TodayHeader } from "./TodayHeader";
import { selectTodayStatus } from "./todaySelectors";

const ROUTE_NAMES = ["mood", "stickers", "calendar", "backgrounds"] as const;

export function TodayScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useDateFormatter();
  const status = useAppSelector(selectTodayStatus);
  const homeNames = useAppSelector(selectHomeNames);
  if (status === null) return null;

  return (
    <SceneBackground>
      <SafeAreaView style={styles.screen}>
        <TodayHeader />
        <House home={status.day.home} width={200} />
        <ChildCard>
          {status.pendingSwitchTime !== null && (
            <ChildText>{t("today.switching", { time: formatTime(status.pendingSwitchTime) })}</ChildText>
          )}
          <ChildText>{t("today.tonight")}</ChildText>
          <ChildText variant="display">{homeNames[status.day.home]}</ChildText>
          <ChildText>{describeCountdown(t, status, homeNames)}</ChildText>
        </ChildCard>
        <View style={styles.buttons}>
          {ROUTE_NAMES.map((name) => (
            <ChildButton
              key={name}
              label={t(`today.navigation.${name}`)}
              onPress={() => router.navigate(`/${name}`)}
              style={styles.button}
            >
              <ChildText variant="label">{t(`today.navigation.${name}`)}</ChildText>
            </ChildButton>
          ))}
        </View>
      </SafeAreaView>
    </SceneBackground>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: "space-between", padding: spacing.md },
  buttons: { flexDirection: "row", gap: spacing.sm },
  button: { ...childCardStyle, flex: 1, alignItems: "center", paddingVertical: spacing.lg },
});
