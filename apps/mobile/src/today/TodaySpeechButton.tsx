import type { ReactNode } from "react";
import { TextToSpeechButton } from "@/child/TextToSpeechButton";
import { useDayEvents } from "@/child/useDayEvents";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectPackingChecklist } from "@/packing/packingSelectors";
import type { TodayStatus } from "@/schedule/todaySelectors";
import { useAppSelector } from "@/store/hooks";
import { describeToday } from "./describeToday";

export function TodaySpeechButton({ status }: { status: TodayStatus }): ReactNode {
  const formatter = useDateFormatter();
  const checklist = useAppSelector(selectPackingChecklist);
  const events = useDayEvents(status.day.date);
  return <TextToSpeechButton getText={(context) => describeToday({ status, checklist, events }, formatter, context)} />;
}
