import { addDays, isDateInRange, isoDateSchema } from "@two-skies/core";
import { useAnnouncement } from "@two-skies/ui";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ChildScreen } from "@/child/ChildScreen";
import { useSkyTextColor } from "@/child/SceneBackground";
import { useChildLayout } from "@/child/useChildLayout";
import { selectToday } from "@/clock/clockSlice";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { NotFoundScreen } from "@/navigation/NotFoundScreen";
import { useAppSelector } from "@/store/hooks";
import { selectCalendarRange, selectDayDetails, type DayDetails } from "./calendarSelectors";
import { capitalizeText } from "./capitalizeText";
import { DayCards } from "./DayCards";
import { DayScene } from "./DayScene";
import { describeDayDetails } from "./describeDayDetails";
import { PaginationBar, type Pagination } from "./PaginationBar";
import { SwipeArea } from "./SwipeArea";

const MAX_CONTENT_WIDTH = 720;
const HEADER_HEIGHT = 76;
/** The scene's share of the window's height. */
const SCENE_RATIOS = { compact: 0.26, regular: 0.32 };

export function DayDetailScreen(): ReactNode {
  const range = useAppSelector(selectCalendarRange);
  const date = isoDateSchema.safeParse(useLocalSearchParams().date).data;
  const day = useAppSelector((state) => (date && isDateInRange(date, range) ? selectDayDetails(state, date) : null));
  return day ? <DayDetail day={day} /> : <NotFoundScreen />;
}

function DayDetail({ day }: { day: DayDetails }): ReactNode {
  const { t } = useTranslation();
  const formatter = useDateFormatter();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isCompact, margin } = useChildLayout();
  const skyTextColor = useSkyTextColor();
  const today = useAppSelector(selectToday);
  const range = useAppSelector(selectCalendarRange);
  useAnnouncement(formatter.formatDateInContext(day.date, "long"));

  const width = Math.min(window.width, MAX_CONTENT_WIDTH) - 2 * margin;
  const safeHeight = window.height - insets.top - insets.bottom;
  const sceneHeight = safeHeight * (isCompact ? SCENE_RATIOS.compact : SCENE_RATIOS.regular);
  const pagination: Pagination = {
    canGoBack: day.date > range.startDate,
    canGoForward: day.date < range.endDate,
    onStep: (direction) => router.setParams({ date: addDays(day.date, direction) }),
  };

  return (
    <ChildScreen
      title={capitalizeText(formatter.formatDate(day.date, "weekdayLong"))}
      parentHref="/calendar"
      maxContentWidth={MAX_CONTENT_WIDTH}
      horizonY={insets.top + HEADER_HEIGHT + sceneHeight * 0.95}
      getSpeechText={(context) => describeDayDetails(day, formatter, context)}
      footer={
        <PaginationBar
          {...pagination}
          previousLabel={t("calendar.previousDay")}
          nextLabel={t("calendar.nextDay")}
          onTodayPress={() => router.setParams({ date: today })}
        />
      }
    >
      <SwipeArea {...pagination} style={styles.content}>
        <DayScene day={day} width={width} height={sceneHeight} arrowColor={skyTextColor} />
        <DayCards day={day} width={width} />
      </SwipeArea>
    </ChildScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 } });
