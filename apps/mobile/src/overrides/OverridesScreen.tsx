import { CalendarPicture, HomeIcon } from "@two-skies/artwork";
import {
  countNights,
  countReplacedNights,
  getWeekendNights,
  LIMITS,
  type Override,
  type OverrideDraft,
} from "@two-skies/core";
import { MenuRow } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { EmptyListPicture } from "@/forms/EmptyListPicture";
import { RecordListScreen } from "@/forms/RecordListScreen";
import { useDateRangeFormatter } from "@/forms/useDateRangeFormatter";
import { selectPatterns } from "@/patterns/patternsSlice";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { OverrideForm } from "./OverrideForm";
import { selectOverrideGroups } from "./overrideSelectors";
import { selectOverrides } from "./overridesSlice";

const EMPTY_PICTURE = (
  <EmptyListPicture
    left={<HomeIcon home="A" size={52} />}
    center={<CalendarPicture size={104} />}
    right={<HomeIcon home="B" size={52} />}
  />
);

export function OverridesScreen(): ReactNode {
  const { t } = useTranslation();
  const { random } = useServices();
  const today = useAppSelector(selectToday);
  const patterns = useAppSelector(selectPatterns);
  const { upcoming, past } = useAppSelector(selectOverrideGroups);
  const [initialDraft, setInitialDraft] = useState<OverrideDraft | null>(null);

  return (
    <>
      <RecordListScreen
        title={t("overrides.title")}
        sections={[
          { title: t("common.list.upcoming"), items: upcoming },
          { title: t("common.list.past"), items: past },
        ]}
        getItemId={({ id }) => id}
        renderRow={(override) => <OverrideRow override={override} onPress={() => setInitialDraft(override)} />}
        addLabel={t("overrides.add")}
        onAdd={() => setInitialDraft({ id: random.createId(), label: "", ...getWeekendNights(patterns, today, 0) })}
        emptyState={{ picture: EMPTY_PICTURE, title: t("overrides.emptyTitle"), message: t("overrides.emptyMessage") }}
        maxItemCount={LIMITS.overrideCount}
      />
      {initialDraft && <OverrideForm initialDraft={initialDraft} onClose={() => setInitialDraft(null)} />}
    </>
  );
}

function OverrideRow({ override, onPress }: { override: Override; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const homeNames = useAppSelector(selectHomeNames);
  const overrides = useAppSelector(selectOverrides);
  const dates = formatDateRange(override, "short");
  const summary = `${t("common.nightCount", { count: countNights(override) })} · ${homeNames[override.home]}`;
  const replacedCount = countReplacedNights(overrides, override);
  const replacedNote = replacedCount > 0 && t("overrides.replacedNights", { count: replacedCount });

  return (
    <MenuRow
      leading={<HomeIcon home={override.home} size={40} />}
      title={override.label || dates}
      detail={[override.label && dates, summary, replacedNote].filter(Boolean).join("\n")}
      onPress={onPress}
    />
  );
}
