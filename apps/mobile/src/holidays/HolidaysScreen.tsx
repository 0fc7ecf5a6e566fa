import { EventIcon, HomeIcon } from "@two-skies/artwork";
import { LIMITS, toHolidayDraft, type HolidayDraft } from "@two-skies/core";
import { DoubleTapGuard } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { EmptyListPicture } from "@/forms/EmptyListPicture";
import { RecordListScreen } from "@/forms/RecordListScreen";
import { useAppSelector } from "@/store/hooks";
import { HolidayForm } from "./HolidayForm";
import { HolidayRow } from "./HolidayRow";
import { selectUpcomingHolidays } from "./holidaySelectors";
import { HolidayTemplatePicker } from "./HolidayTemplatePicker";

const EMPTY_PICTURE = (
  <EmptyListPicture
    left={<HomeIcon home="A" size={52} />}
    center={<EventIcon iconId="party" size={108} />}
    right={<HomeIcon home="B" size={52} />}
  />
);

export function HolidaysScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const holidays = useAppSelector(selectUpcomingHolidays);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [initialDraft, setInitialDraft] = useState<HolidayDraft | null>(null);

  function returnToList(): void {
    setInitialDraft(null);
    setIsPickerOpen(false);
  }

  return (
    <>
      {isPickerOpen ? (
        <HolidayTemplatePicker onSelect={setInitialDraft} onBack={returnToList} />
      ) : (
        <RecordListScreen
          title={t("holidays.title")}
          sections={[{ title: t("common.list.upcoming"), items: holidays }]}
          getItemId={({ rule }) => rule.id}
          renderRow={(holiday) => (
            <HolidayRow {...holiday} onPress={() => setInitialDraft(toHolidayDraft(holiday.rule, today))} />
          )}
          addLabel={t("holidays.add")}
          onAdd={() => setIsPickerOpen(true)}
          emptyState={{ picture: EMPTY_PICTURE, title: t("holidays.emptyTitle"), message: t("holidays.emptyMessage") }}
          maxItemCount={LIMITS.holidayRuleCount}
        />
      )}
      {isPickerOpen && <DoubleTapGuard />}
      {initialDraft && (
        <HolidayForm initialDraft={initialDraft} onComplete={returnToList} onClose={() => setInitialDraft(null)} />
      )}
    </>
  );
}
