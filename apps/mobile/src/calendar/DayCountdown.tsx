import { listScheduleDays } from "@two-skies/core";
import { ChildText, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { NightCounter } from "@/child/NightCounter";
import { selectToday } from "@/clock/clockSlice";
import { selectSchedule } from "@/schedule/scheduleSelectors";
import { useAppSelector } from "@/store/hooks";
import type { DayDetails } from "./calendarSelectors";
import { describeDayOffset } from "./describeDayDetails";

/** How far the day is from today. A future day also has a bed for each night until then. */
export function DayCountdown({ day, width }: { day: DayDetails; width: number }): ReactNode {
  const schedule = useAppSelector(selectSchedule);
  const today = useAppSelector(selectToday);

  return (
    <View style={styles.countdown}>
      {day.dayOffset > 0 && (
        <NightCounter
          key={day.dayOffset}
          nightHomes={listScheduleDays(schedule, today, day.dayOffset).map((night) => night.home)}
          destinationHome={day.home}
          width={width}
        />
      )}
      <ChildText variant="heading" isCentered>
        {describeDayOffset(day.dayOffset)}
      </ChildText>
    </View>
  );
}

const styles = StyleSheet.create({ countdown: { gap: spacing.xs } });
