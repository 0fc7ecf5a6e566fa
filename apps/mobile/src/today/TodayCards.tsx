import { useIsLargeText } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { DayEventList } from "@/child/DayEventList";
import { useChildLayout } from "@/child/useChildLayout";
import { PackingButton } from "@/packing/PackingButton";
import type { TodayStatus } from "@/schedule/todaySelectors";
import { CheckInCard } from "@/stickers/CheckInCard";
import { AnswerCard } from "./AnswerCard";
import { CardColumn } from "./CardColumn";
import { TodayNavigation } from "./TodayNavigation";
import { UpcomingNights } from "./UpcomingNights";
import { useTodayMetrics } from "./useTodayMetrics";

/** Everything under the horizon. Unless the text is large, the answer and the buttons show without scrolling. */
export function TodayCards({ status }: { status: TodayStatus }): ReactNode {
  const { isTablet, isLandscape } = useChildLayout();
  const isLargeText = useIsLargeText();
  const { gap, answerWidth } = useTodayMetrics();
  const answerCard = <AnswerCard status={status} />;
  const detailCards = (
    <>
      <PackingButton />
      <DayEventList date={status.day.date} />
    </>
  );

  if (isLargeText) {
    return (
      <CardColumn>
        {answerCard}
        <TodayNavigation isGrid />
        <CheckInCard />
        {detailCards}
        <UpcomingNights />
      </CardColumn>
    );
  }

  if (!isTablet) {
    return (
      <View style={[styles.shrinkable, { gap }]}>
        <CardColumn>
          {answerCard}
          {detailCards}
          <UpcomingNights />
        </CardColumn>
        <TodayNavigation />
      </View>
    );
  }

  if (isLandscape) {
    return (
      <View style={[styles.shrinkable, styles.row, { gap }]}>
        <View style={{ width: answerWidth }}>
          <CardColumn>{answerCard}</CardColumn>
        </View>
        <View style={[styles.fill, { gap }]}>
          <CardColumn>
            <UpcomingNights />
            {detailCards}
          </CardColumn>
          <TodayNavigation />
        </View>
      </View>
    );
  }

  return (
    <CardColumn>
      <View style={[styles.row, { gap }]}>
        <View style={{ width: answerWidth }}>{answerCard}</View>
        <View style={styles.fill}>
          <TodayNavigation isGrid />
        </View>
      </View>
      <UpcomingNights />
      {detailCards}
    </CardColumn>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  row: { flexDirection: "row" },
  fill: { flex: 1 },
});
