import { ChildCard, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useChildLayout } from "@/child/useChildLayout";
import { selectUpcomingDays, selectUpcomingOccurrences } from "@/schedule/todaySelectors";
import { useAppSelector } from "@/store/hooks";
import { UpcomingNightButton } from "./UpcomingNightButton";

export function UpcomingNights(): ReactNode {
  const days = useAppSelector(selectUpcomingDays);
  const occurrences = useAppSelector(selectUpcomingOccurrences);
  const { isCompact } = useChildLayout();

  return (
    <ChildCard style={[styles.card, isCompact && styles.compactCard]}>
      {days.map((day, index) => (
        <UpcomingNightButton
          key={day.date}
          day={day}
          isToday={index === 0}
          eventCount={occurrences.filter(({ date }) => date === day.date).length}
        />
      ))}
    </ChildCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: "row", flexWrap: "wrap", alignContent: "stretch", padding: spacing.sm },
  compactCard: { paddingHorizontal: 0, paddingVertical: 3, borderRadius: 16 },
});
