import { spacing, useAnnouncement } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ChildScreen } from "@/child/ChildScreen";
import { useChildLayout } from "@/child/useChildLayout";
import { CARD_GAP, useContentSize } from "@/child/useContentSize";
import type { SpeechContext } from "@/child/useSpeech";
import { capitalizeText } from "@/locale/capitalizeText";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import { selectHasPattern } from "@/schedule/scheduleSelectors";
import { useAppSelector } from "@/store/hooks";
import { CalendarLegend } from "./CalendarLegend";
import { selectDayDetails } from "./calendarSelectors";
import { describeDayDetails } from "./describeDayDetails";
import { MonthCard } from "./MonthCard";
import { PaginationBar } from "./PaginationBar";
import { SelectedDayPanel } from "./SelectedDayPanel";
import { SwipeArea } from "./SwipeArea";
import { useCalendarSelection } from "./useCalendarSelection";
import { useHasDayPanel } from "./useHasDayPanel";
import { useMonthCardSize } from "./useMonthCardSize";

/** On a phone a day opens its own screen. A tablet shows the selected day next to the month. */
export function CalendarScreen(): ReactNode {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const window = useWindowDimensions();
  const { isLandscape } = useChildLayout();
  const hasDayPanel = useHasDayPanel();
  const { width: contentWidth } = useContentSize({ maxContentWidth: window.width });
  const cardSize = useMonthCardSize();
  const { selectedDate, monthStart, selectDate, pagination } = useCalendarSelection();
  const hasPattern = useAppSelector(selectHasPattern);
  const selectedDay = useAppSelector((state) => (hasDayPanel ? selectDayDetails(state, selectedDate) : null));
  const title = capitalizeText(formatter.formatDate(monthStart, "monthWithYear"));
  const homeNames = useAppSelector(selectHomeNames);
  useAnnouncement(
    selectedDay ? describeDayDetails(selectedDay, formatter, { homeNames, includesPrivateText: true }) : title,
  );
  if (!hasPattern) return null;

  const isSideBySide = hasDayPanel && isLandscape;

  function getSpeechText(context: SpeechContext): string {
    const { A: homeA, B: homeB } = context.homeNames;
    const dayText = selectedDay ? describeDayDetails(selectedDay, formatter, context) : t("calendar.speech.tapHint");
    return `${title}. ${t("calendar.speech.legend", { homeA, homeB })} ${dayText}`;
  }

  const footer = (
    <View style={isSideBySide && { width: cardSize.width }}>
      <PaginationBar
        {...pagination}
        previousLabel={t("calendar.previousMonth")}
        nextLabel={t("calendar.nextMonth")}
        onTodayPress={() => selectDate(null)}
      />
    </View>
  );

  return (
    <ChildScreen
      title={title}
      maxContentWidth={window.width}
      getSpeechText={getSpeechText}
      speechKey={selectedDate}
      footer={footer}
    >
      <View style={[styles.content, isSideBySide && styles.sideBySide]}>
        <View style={[styles.month, isSideBySide && { width: cardSize.width }]}>
          <SwipeArea {...pagination}>
            <MonthCard
              monthStart={monthStart}
              size={cardSize}
              selectedDate={selectedDay?.date}
              onDayPress={(date) => (hasDayPanel ? selectDate(date) : router.navigate(`/day/${date}`))}
            />
          </SwipeArea>
          <CalendarLegend />
        </View>
        {selectedDay && (
          <SelectedDayPanel
            day={selectedDay}
            width={isSideBySide ? contentWidth - cardSize.width - spacing.md : contentWidth}
            direction={isSideBySide ? "column" : "row"}
          />
        )}
      </View>
    </ChildScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: CARD_GAP },
  sideBySide: { flexDirection: "row", gap: spacing.md },
  month: { gap: 10 },
});
