import { childColors, ChildText, Icon, PopIn, radius, spacing, touchTarget, useAnnouncement } from "@two-skies/ui";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectIsMuted } from "@/profile/profileSelectors";
import { useAppSelector } from "@/store/hooks";
import { RoundButton } from "./RoundButton";
import { useSpeech, type GetSpeechText } from "./useSpeech";

const HINT_DURATION_MS = 2500;

type Props = {
  getText: GetSpeechText;
  /** Where the hint that sound is off appears, relative to the button. */
  hintPosition?: keyof typeof hintPositions;
};

export function TextToSpeechButton({ getText, hintPosition = "left" }: Props): ReactNode {
  const { t } = useTranslation();
  const speakText = useSpeech();
  const isMuted = useAppSelector(selectIsMuted);
  const [isHintVisible, setIsHintVisible] = useState(false);
  const hint = isMuted && isHintVisible ? t("common.speech.soundOff") : undefined;

  useAnnouncement(hint);
  useEffect(() => {
    if (!isHintVisible) return;
    const timeoutId = setTimeout(() => setIsHintVisible(false), HINT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isHintVisible]);

  return (
    <View>
      <RoundButton
        icon="ear"
        label={t("common.speech.readAloud")}
        sound={null}
        onPress={() => (isMuted ? setIsHintVisible(true) : speakText(getText))}
      />
      {isMuted && (
        <View style={styles.mutedBadge}>
          <Icon name="volume-mute" color={childColors.textOnDark} size={14} />
        </View>
      )}
      {hint !== undefined && (
        <View style={[styles.hintAnchor, hintPositions[hintPosition]]}>
          <PopIn style={styles.hint}>
            <Icon name="volume-mute" color={childColors.textOnDark} size={24} />
            <ChildText variant="label" color={childColors.textOnDark}>
              {hint}
            </ChildText>
          </PopIn>
        </View>
      )}
    </View>
  );
}

const hintPositions = StyleSheet.create({
  left: { top: spacing.xs, right: touchTarget.child + spacing.sm },
  below: { top: touchTarget.child + spacing.xs, right: 0 },
});

const styles = StyleSheet.create({
  mutedBadge: {
    position: "absolute",
    right: -2,
    bottom: -2,
    padding: 5,
    borderRadius: radius.pill,
    backgroundColor: childColors.text,
    pointerEvents: "none",
  },
  hintAnchor: {
    position: "absolute",
    width: 260,
    alignItems: "flex-end",
    pointerEvents: "none",
  },
  hint: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: childColors.card,
    backgroundColor: childColors.text,
  },
});
