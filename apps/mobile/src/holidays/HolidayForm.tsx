import {
  previewHoliday,
  previewHolidayDeletion,
  validateHolidayDraft,
  validateNightRange,
  type HolidayDraft,
  type PastChange,
} from "@two-skies/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { Confirmation } from "@/forms/Confirmation";
import { FormSheet } from "@/forms/FormSheet";
import { listInvalidFieldLabels } from "@/forms/listInvalidFieldLabels";
import { RecordTextField } from "@/forms/RecordTextField";
import { SwitchTimeFields } from "@/forms/SwitchTimeFields";
import { useDraft } from "@/forms/useDraft";
import { useFormCompletion } from "@/forms/useFormCompletion";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectSchedule } from "@/schedule/scheduleSelectors";
import { useAppSelector } from "@/store/hooks";
import { HolidayHomeFields } from "./HolidayHomeFields";
import { HolidayPreview } from "./HolidayPreview";
import { holidayRuleDeleted } from "./holidayRulesSlice";
import { HolidayTimingFields } from "./HolidayTimingFields";
import { saveHolidayRule } from "./saveHolidayRule";

type Props = {
  initialDraft: HolidayDraft;
  /** Called after a save or a deletion. */
  onComplete: () => void;
  onClose: () => void;
};

export function HolidayForm({ initialDraft, onComplete, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const completeForm = useFormCompletion(onComplete);
  const schedule = useAppSelector(selectSchedule);
  const today = useAppSelector(selectToday);
  const { draft, updateDraft, hasChanges, errors, submitDraft } = useDraft(() => initialDraft, validateHolidayDraft);
  const [unconfirmedChange, setUnconfirmedChange] = useState<PastChange | null>(null);
  const isStored = schedule.holidayRules.some(({ id }) => id === draft.id);
  const preview = validateNightRange(draft.nights) ? null : previewHoliday(schedule, draft, today);
  const deletionChange = previewHolidayDeletion(schedule, draft.id, today);

  const saveDraft = (): void => completeForm(saveHolidayRule(draft), t("holidays.saved"));

  function describePastChange({ nightCount, firstDate }: PastChange): string {
    return t("holidays.pastChange.message", { count: nightCount, date: formatDate(firstDate, "monthDayWithYear") });
  }

  const deletion = {
    label: t("holidays.delete"),
    title: t("holidays.deleteTitle"),
    message: `${t("holidays.deleteMessage")} ${deletionChange ? describePastChange(deletionChange) : t("holidays.pastChange.none")}`,
    onDelete: () => completeForm(holidayRuleDeleted(draft.id), t("holidays.deleted")),
  };
  const fieldLabels = {
    label: t("holidays.name"),
    nights: t("common.nights.last"),
    oddYearHome: t("holidays.oddYearHome"),
  };

  return (
    <FormSheet
      title={t(isStored ? "holidays.editTitle" : "holidays.newTitle")}
      saveLabel={t("holidays.save")}
      hasChanges={hasChanges}
      invalidFieldLabels={listInvalidFieldLabels(errors, fieldLabels)}
      onSave={() => submitDraft(preview?.pastChange ? () => setUnconfirmedChange(preview.pastChange) : saveDraft)}
      onClose={onClose}
      deletion={isStored ? deletion : undefined}
    >
      <RecordTextField
        fieldName="holidayLabel"
        label={fieldLabels.label}
        placeholder={t("holidays.namePlaceholder")}
        textError={errors.label}
        value={draft.label}
        onChangeText={(label) => updateDraft({ label })}
      />
      <HolidayTimingFields draft={draft} onChange={updateDraft} />
      <HolidayHomeFields
        draft={draft}
        onChange={updateDraft}
        oddYearError={errors.oddYearHome && t("holidays.noHome")}
      />
      {preview && preview.occurrences.length > 0 && <HolidayPreview occurrences={preview.occurrences} />}
      <SwitchTimeFields times={draft} onChange={updateDraft} />
      {unconfirmedChange && (
        <Confirmation
          title={t("holidays.pastChange.title")}
          message={describePastChange(unconfirmedChange)}
          confirmLabel={t("holidays.pastChange.confirm")}
          cancelLabel={t("common.form.keepEditing")}
          onConfirm={saveDraft}
          onCancel={() => setUnconfirmedChange(null)}
        />
      )}
    </FormSheet>
  );
}
