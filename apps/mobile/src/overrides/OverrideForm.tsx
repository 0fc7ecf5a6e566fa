import { getOverrideDraftHome, validateNightRange, validateOverrideDraft, type OverrideDraft } from "@two-skies/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "@/forms/Confirmation";
import { FormSheet } from "@/forms/FormSheet";
import { HomeField } from "@/forms/HomeField";
import { listInvalidFieldLabels } from "@/forms/listInvalidFieldLabels";
import { NightRangeFields } from "@/forms/NightRangeFields";
import { RecordTextField } from "@/forms/RecordTextField";
import { SwitchTimeFields } from "@/forms/SwitchTimeFields";
import { useDateRangeFormatter } from "@/forms/useDateRangeFormatter";
import { useDraft } from "@/forms/useDraft";
import { useFormCompletion } from "@/forms/useFormCompletion";
import { selectHomeNames } from "@/profile/profileSelectors";
import { selectSchedule } from "@/schedule/scheduleSelectors";
import { useAppSelector } from "@/store/hooks";
import { OverridePreview } from "./OverridePreview";
import { overrideDeleted } from "./overridesSlice";
import { saveOverride } from "./saveOverride";
import { WeekendShortcuts } from "./WeekendShortcuts";

type Props = { initialDraft: OverrideDraft; onClose: () => void };

export function OverrideForm({ initialDraft, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const completeForm = useFormCompletion(onClose);
  const schedule = useAppSelector(selectSchedule);
  const homeNames = useAppSelector(selectHomeNames);
  const { draft, updateDraft, hasChanges, errors, submitDraft } = useDraft(() => initialDraft, validateOverrideDraft);
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const home = getOverrideDraftHome(schedule, draft);
  const isStored = schedule.overrides.some(({ id }) => id === draft.id);
  // The save button opens where the add button was, so a double tap on that must not swap a weekend.
  const needsConfirmation = !isStored && draft === initialDraft;

  const saveDraft = (): void => completeForm(saveOverride(draft), t("overrides.saved"));

  const deletion = {
    label: t("overrides.delete"),
    title: t("overrides.deleteTitle"),
    message: t("overrides.deleteMessage"),
    onDelete: () => completeForm(overrideDeleted(draft.id), t("overrides.deleted")),
  };

  return (
    <FormSheet
      title={t(isStored ? "overrides.editTitle" : "overrides.newTitle")}
      saveLabel={t("overrides.save")}
      hasChanges={hasChanges}
      invalidFieldLabels={listInvalidFieldLabels(errors, {
        endDate: t("common.nights.last"),
        label: t("overrides.label"),
      })}
      onSave={() => submitDraft(needsConfirmation ? () => setIsConfirmationOpen(true) : saveDraft)}
      onClose={onClose}
      deletion={isStored ? deletion : undefined}
    >
      {!isStored && <WeekendShortcuts range={draft} onChange={updateDraft} />}
      <NightRangeFields range={draft} onChange={updateDraft} />
      <HomeField
        label={t("common.nights.home")}
        homeNames={homeNames}
        value={home}
        onChange={(value) => updateDraft({ home: value })}
      />
      {validateNightRange(draft) === undefined && <OverridePreview schedule={schedule} draft={draft} />}
      <RecordTextField
        fieldName="overrideLabel"
        label={t("overrides.label")}
        hint={t("overrides.labelHint")}
        placeholder={t("overrides.labelPlaceholder")}
        textError={errors.label}
        value={draft.label}
        onChangeText={(label) => updateDraft({ label })}
      />
      <SwitchTimeFields times={draft} onChange={updateDraft} />
      {isConfirmationOpen && (
        <Confirmation
          title={t("overrides.swapTitle")}
          message={`${formatDateRange(draft, "short")} · ${homeNames[home]}`}
          confirmLabel={t("overrides.swap")}
          cancelLabel={t("common.form.keepEditing")}
          onConfirm={saveDraft}
          onCancel={() => setIsConfirmationOpen(false)}
        />
      )}
    </FormSheet>
  );
}
