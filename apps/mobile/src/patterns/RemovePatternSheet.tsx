import { getPatternForDate, removePattern, type Pattern } from "@two-skies/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "@/forms/Confirmation";
import { useFormCompletion } from "@/forms/useFormCompletion";
import { useAppSelector } from "@/store/hooks";
import { ChangedNights } from "./ChangedNights";
import { patternsChanged, selectPatterns } from "./patternsSlice";
import { usePatternLabels } from "./usePatternLabels";

type Props = { pattern: Pattern; onClose: () => void };

export function RemovePatternSheet({ pattern, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { describePattern, getPatternName } = usePatternLabels();
  const completeForm = useFormCompletion(onClose);
  const nextPatterns = removePattern(useAppSelector(selectPatterns), pattern.id);
  const successor = getPatternForDate(nextPatterns, pattern.startDate);

  return (
    <Confirmation
      title={t("patterns.removal.title")}
      message={t("patterns.removal.message", {
        description: describePattern(pattern),
        successor: getPatternName(successor),
      })}
      confirmLabel={t("patterns.removal.confirm")}
      isDestructive
      onConfirm={() => completeForm(patternsChanged(nextPatterns), t("patterns.removal.done"))}
      onCancel={onClose}
    >
      <ChangedNights nextPatterns={nextPatterns} />
    </Confirmation>
  );
}
