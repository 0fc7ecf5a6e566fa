import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { selectLanguageTag } from "@/locale/localeSelectors";
import { selectHomeNames, selectIsMuted, type HomeNames } from "@/profile/profileSelectors";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";

export type SpeechContext = {
  homeNames: HomeNames;
  /** False for a voice that might synthesize online: leave out the child's moods and all that a parent typed. */
  includesPrivateText: boolean;
};

export type GetSpeechText = (context: SpeechContext) => string;

/** Returns a function that speaks unless muted. Speech stops when the screen is left. */
export function useSpeech(): (getText: GetSpeechText) => void {
  const { t } = useTranslation();
  const { speech } = useServices();
  const isMuted = useAppSelector(selectIsMuted);
  const homeNames = useAppSelector(selectHomeNames);
  const languageTag = useAppSelector(selectLanguageTag);

  useFocusEffect(useCallback(() => () => speech.stopSpeaking(), [speech]));

  return (getText) => {
    if (isMuted) return;
    const anonymousHomeNames = { A: t("common.speech.anonymousHome.A"), B: t("common.speech.anonymousHome.B") };
    speech.speakText({
      text: getText({ homeNames, includesPrivateText: true }),
      anonymousText: getText({ homeNames: anonymousHomeNames, includesPrivateText: false }),
      languageTag,
    });
  };
}
