import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { DayEventList } from "@/calendar/DayEventList";
import { PackingButton } from "@/packing/PackingButton";
import { AnswerCard } from "./AnswerCard";
import { CardColumn } from "./CardColumn";
import { TodayNavigation } from "./TodayNavigation";
import type { TodayStatus } from "./todaySelectors";
import { UpcomingNights } from "./UpcomingNights";
import { useTodayMetrics } from "./useTodayMetrics";

/** Everything under the horizon. The navigation buttons never scroll, and a wide window gives the answer its own column. */
export function TodayCards({ status }: { status: TodayStatus }): ReactNode {
  const { gap, hasTwoColumns } = useTodayMetrics();
  const answerCard = <AnswerCard status={status} />;
  const mainColumn = (
    <>
      <CardColumn>
        {!hasTwoColumns && answerCard}
        <PackingButton />
        <DayEventList date={status.day.date} />
        <UpcomingNights />
      </CardColumn>
      <TodayNavigation />
    </>
  );

  if (!hasTwoColumns) return <View style={[styles.shrinkable, { gap }]}>{mainColumn}</View>;
  return (
    <View style={[styles.shrinkable, styles.row, { gap }]}>
      <View style={styles.column}>
        <CardColumn>{answerCard}</CardColumn>
      </View>
      <View style={[styles.column, { gap }]}>{mainColumn}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
