import { EventIcon } from "@two-skies/artwork";
import { EVENT_ICON_IDS, validateEventDraft, type EventDraft } from "@two-skies/core";
import { FieldRow } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DateTimeField } from "@/forms/DateTimeField";
import { FormSheet } from "@/forms/FormSheet";
import { IconChoiceField } from "@/forms/IconChoiceField";
import { listInvalidFieldLabels } from "@/forms/listInvalidFieldLabels";
import { OptionalDateTimeField } from "@/forms/OptionalDateTimeField";
import { RecordTextField } from "@/forms/RecordTextField";
import { useDraft } from "@/forms/useDraft";
import { useFormCompletion } from "@/forms/useFormCompletion";
import { useAppSelector } from "@/store/hooks";
import { EventReminderField } from "./EventReminderField";
import { eventDeleted, selectEvents } from "./eventsSlice";
import { RecurrenceFields } from "./RecurrenceFields";
import { saveEvent } from "./saveEvent";

const DEFAULT_TIME = "17:00";

// React skips an element that it has rendered before, so a keystroke does not redraw the pictures.
const ICON_OPTIONS = [undefined, ...EVENT_ICON_IDS].map((value) => ({
  value,
  picture: <EventIcon iconId={value} size={40} />,
}));

type Props = { initialDraft: EventDraft; onClose: () => void };

export function EventForm({ initialDraft, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const completeForm = useFormCompletion(onClose);
  const { draft, updateDraft, hasChanges, errors, submitDraft } = useDraft(() => initialDraft, validateEventDraft);
  const storedEvent = useAppSelector(selectEvents).find(({ id }) => id === draft.id);

  const deletion = storedEvent && {
    label: t("events.delete"),
    title: t("events.deleteTitle"),
    message: t(storedEvent.recurrence ? "events.deleteSeriesMessage" : "events.deleteMessage", {
      title: storedEvent.title,
    }),
    onDelete: () => completeForm(eventDeleted(draft.id), t("events.deleted")),
  };

  return (
    <FormSheet
      title={t(storedEvent ? "events.editTitle" : "events.newTitle")}
      saveLabel={t("events.save")}
      hasChanges={hasChanges}
      invalidFieldLabels={listInvalidFieldLabels(errors, {
        title: t("events.eventTitle"),
        endDate: t("events.endDate"),
      })}
      onSave={() => submitDraft(() => completeForm(saveEvent(draft), t("events.saved")))}
      onClose={onClose}
      deletion={deletion}
    >
      <RecordTextField
        fieldName="eventTitle"
        label={t("events.eventTitle")}
        placeholder={t("events.titlePlaceholder")}
        textError={errors.title}
        value={draft.title}
        onChangeText={(title) => updateDraft({ title })}
      />
      <FieldRow>
        <DateTimeField
          mode="date"
          label={t(draft.frequency ? "events.firstDate" : "events.date")}
          value={draft.date}
          onChange={(date) => updateDraft({ date })}
        />
        <OptionalDateTimeField
          mode="time"
          label={t("events.time")}
          emptyText={t("events.allDay")}
          defaultValue={DEFAULT_TIME}
          value={draft.time}
          onChange={(time) => updateDraft({ time })}
        />
      </FieldRow>
      <RecurrenceFields
        draft={draft}
        onChange={updateDraft}
        endDateError={errors.endDate && t("events.endsBeforeStart")}
      />
      <EventReminderField draft={draft} onChange={(remindMinutesBefore) => updateDraft({ remindMinutesBefore })} />
      <IconChoiceField
        label={t("events.icon")}
        options={ICON_OPTIONS.map((option) => ({ ...option, label: t(`events.icons.${option.value ?? "none"}`) }))}
        value={draft.icon}
        onChange={(icon) => updateDraft({ icon })}
      />
    </FormSheet>
  );
}
