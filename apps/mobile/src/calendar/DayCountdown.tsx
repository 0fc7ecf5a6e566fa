import { listScheduleDays } from "@two-skies/core";
import { ChildText } from "@two-skies/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { selectToday } from "@/clock/clockSlice";
import { selectSchedule } from "@/schedule/scheduleSelectors";
import { useAppSelector } from "@/store/hooks";
import { NightCounter } from "@/today/NightCounter";
import { useTodayMetrics } from "@/today/useTodayMetrics";
import type { DayDetails } from "./calendarSelectors";
import { describeDayOffset } from "./describeDayDetails";

/** How far the day is from today. A future day also has a bed for each night until then. */
export function DayCountdown({ day, width }: { day: DayDetails; width: number }): ReactNode {
  const { headingFontSize } = useTodayMetrics();
  const schedule = useAppSelector(selectSchedule);
  const today = useAppSelector(selectToday);

  return (
    <View>
      {day.dayOffset > 0 && (
        <NightCounter
          key={day.dayOffset}
          nightHomes={listScheduleDays(schedule, today, day.dayOffset).map((night) => night.home)}
          destinationHome={day.home}
          width={width}
        />
      )}
      <ChildText variant="heading" isCentered style={{ fontSize: headingFontSize }}>
        {describeDayOffset(day.dayOffset)}
      </ChildText>
    </View>
  );
}
