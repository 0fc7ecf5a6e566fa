import { MoodFace } from "@two-skies/artwork";
import { MOODS, type IsoDate, type Mood } from "@two-skies/core";
import { childCardStyle, ChildText, radius, spacing, useAnnouncement } from "@two-skies/ui";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ChildScreen } from "@/child/ChildScreen";
import { PictureChoiceGrid } from "@/child/PictureChoiceGrid";
import { TodayButton } from "@/child/TodayButton";
import { useChildLayout } from "@/child/useChildLayout";
import { useContentSize } from "@/child/useContentSize";
import { useSpeech, type SpeechContext } from "@/child/useSpeech";
import { selectToday } from "@/clock/clockSlice";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { describeMoodReply } from "./describeMoodReply";
import { logMood } from "./moodEntriesSlice";
import { MoodReward } from "./MoodReward";
import { selectTodayMood } from "./moodSelectors";
import { useRewardDescription } from "./useRewardDescription";

const FACE_SIZE_RATIO = 0.88;

export function MoodPickerScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const speakText = useSpeech();
  const today = useAppSelector(selectToday);
  const todayMood = useAppSelector(selectTodayMood);
  const [loggedDate, setLoggedDate] = useState<IsoDate | null>(null);
  const rewardMood = loggedDate === today ? todayMood : undefined;
  const rewardDescription = useRewardDescription();
  const { isCompact, isLandscape } = useChildLayout();
  const footerHeight = isCompact ? 60 : 76;
  const size = useContentSize({ footerHeight });

  useAnnouncement(rewardMood && describeScreen({ includesPrivateText: true }));

  function handleSelect(mood: Mood): void {
    setLoggedDate(dispatch(logMood(mood)).date);
    speakText(({ includesPrivateText }) => describeMoodReply(mood, includesPrivateText));
  }

  function describeScreen({ includesPrivateText }: Pick<SpeechContext, "includesPrivateText">): string {
    if (rewardMood) return `${describeMoodReply(rewardMood, includesPrivateText)} ${rewardDescription}`;
    if (todayMood && includesPrivateText) return t("mood.speech.change", { mood: t(`mood.names.${todayMood}`) });
    return t("mood.speech.pick");
  }

  // Both footers have the same height, so the second tap of a double tap on a face cannot land on the Today button.
  const footer = rewardMood ? (
    <TodayButton height={footerHeight} onPress={() => router.dismissTo("/")} />
  ) : (
    <View style={[styles.footer, { minHeight: footerHeight }]}>
      <View style={styles.note}>
        <ChildText isCentered>{t("mood.note")}</ChildText>
      </View>
    </View>
  );

  return (
    <ChildScreen
      title={rewardMood ? t("mood.rewardTitle") : t("mood.title")}
      getSpeechText={describeScreen}
      contentKey={rewardMood ? "reward" : "picker"}
      footer={footer}
    >
      {rewardMood ? (
        <MoodReward mood={rewardMood} size={size} />
      ) : (
        <PictureChoiceGrid
          label={t("mood.title")}
          values={MOODS}
          selectedValue={todayMood}
          size={size}
          columnCount={isLandscape ? 3 : 2}
          sound="mood"
          getLabel={(mood) => t(`mood.names.${mood}`)}
          renderPicture={(mood, { width, height }) => (
            <MoodFace mood={mood} size={Math.min(width, height) * FACE_SIZE_RATIO} />
          )}
          onSelect={handleSelect}
        />
      )}
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: "center", justifyContent: "center" },
  note: { ...childCardStyle, paddingHorizontal: spacing.lg, paddingVertical: 12, borderRadius: radius.pill },
});
