import { ChildText, spacing, touchTarget, useChildFontSizes, useIsLargeText } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { fitFontSize } from "@/child/fitFontSize";
import { RoundButton } from "@/child/RoundButton";
import { useSkyTextColor } from "@/child/SceneBackground";
import { playSound } from "@/child/soundEffects";
import { selectToday } from "@/clock/clockSlice";
import { capitalizeText } from "@/locale/capitalizeText";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectChildName, selectIsMuted } from "@/profile/profileSelectors";
import { muteToggled } from "@/profile/profileSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { useTodayMetrics } from "./useTodayMetrics";

export function TodayHeader(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { formatDate } = useDateFormatter();
  const color = useSkyTextColor();
  const today = useAppSelector(selectToday);
  const childName = useAppSelector(selectChildName);
  const isMuted = useAppSelector(selectIsMuted);
  const { margin } = useTodayMetrics();
  const dateStyle = useIsLargeText() ? "short" : "long";
  const fontSizes = useChildFontSizes();
  const textWidth = useWindowDimensions().width - 2 * (margin + touchTarget.child);
  const greeting = childName ? t("today.greeting", { name: childName }) : t("today.greetingWithoutName");
  const greetingFontSize = fitFontSize(greeting, textWidth, { min: fontSizes.caption, max: fontSizes.title });

  // The sound follows the toggle, so muting is silent and unmuting is audible.
  function toggleMute(): void {
    dispatch(muteToggled());
    dispatch(playSound("tap"));
  }

  return (
    <View style={styles.header}>
      <RoundButton
        icon={isMuted ? "volume-mute" : "volume-high"}
        label={t(isMuted ? "today.unmute" : "today.mute")}
        sound={null}
        onPress={toggleMute}
      />
      <View style={styles.text}>
        <ChildText variant="title" role="heading" color={color} isCentered style={{ fontSize: greetingFontSize }}>
          {greeting}
        </ChildText>
        <ChildText color={color} isCentered style={{ fontSize: Math.min(fontSizes.body, greetingFontSize) }}>
          {capitalizeText(formatDate(today, dateStyle))}
        </ChildText>
      </View>
      <View style={styles.lock}>
        <RoundButton
          icon="lock-closed"
          size={touchTarget.minimum}
          label={t("today.parentArea")}
          onPress={() => router.navigate("/parent")}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flex: 1 },
  lock: { width: touchTarget.child, alignItems: "flex-end" },
});
