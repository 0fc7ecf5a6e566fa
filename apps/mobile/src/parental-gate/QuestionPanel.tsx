import type { MathQuestion } from "@two-skies/core";
import { parentColors, ParentText, radius, spacing, useAnnouncement } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const OPERATOR_SYMBOLS = { addition: "+", multiplication: "×" } as const;

type Props = { prompt: string; question: MathQuestion; answer: string; isRetry: boolean };

export function QuestionPanel({ prompt, question, answer, isRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const { operation, left, right } = question;
  const questionLabel = t(`parentalGate.question.${operation}`, { left, right });
  const message = isRetry ? t("parentalGate.wrongAnswer") : prompt;
  useAnnouncement(`${message} ${questionLabel}`);
  useAnnouncement(answer);

  return (
    <View style={styles.panel}>
      <ParentText tone={isRetry ? "primary" : "muted"} isCentered style={styles.message}>
        {message}
      </ParentText>
      <ParentText variant="display" role="heading" aria-label={questionLabel} style={styles.question}>
        {`${left} ${OPERATOR_SYMBOLS[operation]} ${right}`}
      </ParentText>
      <View
        accessible
        role="group"
        aria-label={answer === "" ? t("parentalGate.emptyAnswer") : t("parentalGate.answer", { answer })}
        style={styles.answerField}
      >
        <ParentText variant="title" style={styles.answer}>
          {answer}
        </ParentText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", gap: spacing.xs },
  message: { maxWidth: 288 },
  question: { fontSize: 52 },
  answerField: {
    minWidth: 132,
    minHeight: 62,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.parent,
    borderWidth: 2,
    borderColor: parentColors.primary,
    backgroundColor: parentColors.surface,
  },
  answer: { fontSize: 32 },
});
