import { EventIcon } from "@two-skies/artwork";
import { LIMITS, toEventDraft, type EventDraft } from "@two-skies/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { EmptyListPicture } from "@/forms/EmptyListPicture";
import { RecordListScreen } from "@/forms/RecordListScreen";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { EventForm } from "./EventForm";
import { EventRow } from "./EventRow";
import { selectEventGroups } from "./eventSelectors";

const EMPTY_PICTURE = (
  <EmptyListPicture
    left={<EventIcon iconId="sport" size={52} />}
    center={<EventIcon iconId="birthday" size={104} />}
    right={<EventIcon iconId="school" size={52} />}
  />
);

export function EventsScreen(): ReactNode {
  const { t } = useTranslation();
  const { random } = useServices();
  const today = useAppSelector(selectToday);
  const { upcoming, past } = useAppSelector(selectEventGroups);
  const [initialDraft, setInitialDraft] = useState<EventDraft | null>(null);

  return (
    <>
      <RecordListScreen
        title={t("events.title")}
        sections={[
          { title: t("common.list.upcoming"), items: upcoming },
          { title: t("common.list.past"), items: past },
        ]}
        getItemId={({ event }) => event.id}
        renderRow={({ event, date }) => (
          <EventRow event={event} date={date} onPress={() => setInitialDraft(toEventDraft(event))} />
        )}
        addLabel={t("events.add")}
        onAdd={() => setInitialDraft({ id: random.createId(), title: "", date: today, skippedDates: [] })}
        emptyState={{ picture: EMPTY_PICTURE, title: t("events.emptyTitle"), message: t("events.emptyMessage") }}
        maxItemCount={LIMITS.eventCount}
      />
      {initialDraft && <EventForm initialDraft={initialDraft} onClose={() => setInitialDraft(null)} />}
    </>
  );
}
