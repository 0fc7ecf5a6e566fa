import { removePattern, type Pattern } from "@two-skies/core";
import { useToast } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "@/forms/Confirmation";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { ChangedNights } from "./ChangedNights";
import { patternsChanged, selectPatterns } from "./patternsSlice";
import { usePatternLabels } from "./usePatternLabels";

type Props = { pattern: Pattern; onClose: () => void };

export function RemovePatternSheet({ pattern, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { describePattern } = usePatternLabels();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const nextPatterns = removePattern(useAppSelector(selectPatterns), pattern.id);

  function confirmRemoval(): void {
    dispatch(patternsChanged(nextPatterns));
    showToast(t("patterns.removal.done"));
    onClose();
  }

  return (
    <Confirmation
      title={t("patterns.removal.title")}
      message={t("patterns.removal.message", { description: describePattern(pattern) })}
      confirmLabel={t("patterns.removal.confirm")}
      isDestructive
      onConfirm={confirmRemoval}
      onCancel={onClose}
    >
      <ChangedNights nextPatterns={nextPatterns} />
    </Confirmation>
  );
}
