import { getOverrideDraftHome, validateNightRange, validateOverrideDraft, type OverrideDraft } from "@two-skies/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet } from "@/forms/FormSheet";
import { HomeField } from "@/forms/HomeField";
import { listInvalidFieldLabels } from "@/forms/listInvalidFieldLabels";
import { NightRangeFields } from "@/forms/NightRangeFields";
import { RecordTextField } from "@/forms/RecordTextField";
import { SwitchTimeFields } from "@/forms/SwitchTimeFields";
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
  const completeForm = useFormCompletion(onClose);
  const schedule = useAppSelector(selectSchedule);
  const homeNames = useAppSelector(selectHomeNames);
  const { draft, updateDraft, hasChanges, errors, submitDraft } = useDraft(() => initialDraft, validateOverrideDraft);
  const home = getOverrideDraftHome(schedule, draft);
  const isStored = schedule.overrides.some(({ id }) => id === draft.id);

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
      onSave={() => submitDraft(() => completeForm(saveOverride(draft), t("overrides.saved")))}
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
    </FormSheet>
  );
}
