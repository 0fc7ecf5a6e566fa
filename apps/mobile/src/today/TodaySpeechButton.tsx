import type { ReactNode } from "react";
import { useDayEvents } from "@/calendar/useDayEvents";
import { TextToSpeechButton } from "@/child/TextToSpeechButton";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectPackingChecklist } from "@/packing/packingSelectors";
import { useAppSelector } from "@/store/hooks";
import { describeToday } from "./describeToday";
import type { TodayStatus } from "./todaySelectors";

export function TodaySpeechButton({ status }: { status: TodayStatus }): ReactNode {
  const formatter = useDateFormatter();
  const checklist = useAppSelector(selectPackingChecklist);
  const events = useDayEvents(status.day.date);
  return <TextToSpeechButton getText={(context) => describeToday({ status, checklist, events }, formatter, context)} />;
}
