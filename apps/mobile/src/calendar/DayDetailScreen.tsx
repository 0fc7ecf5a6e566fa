import { addDays, isDateInRange, isoDateSchema } from "@two-skies/core";
import { useAnnouncement, useIsLargeText } from "@two-skies/ui";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ChildScreen } from "@/child/ChildScreen";
import { getHomeSceneGeometry } from "@/child/homeSceneGeometry";
import { useSkyTextColor } from "@/child/SceneBackground";
import { useChildLayout } from "@/child/useChildLayout";
import { CARD_GAP, HEADER_HEIGHT, useContentSize } from "@/child/useContentSize";
import { useMeasuredFrame } from "@/child/useMeasuredFrame";
import { selectToday } from "@/clock/clockSlice";
import { capitalizeText } from "@/locale/capitalizeText";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { NotFoundScreen } from "@/navigation/NotFoundScreen";
import { useAppSelector } from "@/store/hooks";
import { selectCalendarRange, selectDayDetails, type DayDetails } from "./calendarSelectors";
import { DayCards } from "./DayCards";
import { DayScene } from "./DayScene";
import { describeDayDetails } from "./describeDayDetails";
import { PaginationBar, type Pagination } from "./PaginationBar";
import { SwipeArea } from "./SwipeArea";

/** The scene takes the height that the cards leave, and at least this share of the window's. */
const MIN_SCENE_RATIO = 0.2;
/** The horizon's height above the foot of the house, in house widths. It keeps the landmarks behind the date sign. */
const HORIZON_OFFSET_RATIO = 0.36;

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
  const { isLandscape } = useChildLayout();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const skyTextColor = useSkyTextColor();
  const today = useAppSelector(selectToday);
  const range = useAppSelector(selectCalendarRange);
  useAnnouncement(formatter.formatDateInContext(day.date, "long"));

  // The date sign is a picture and keeps its size, so with large text the title has the date too.
  const title = isLargeText
    ? formatter.formatDateInContext(day.date, "short")
    : formatter.formatDate(day.date, "weekdayLong");
  const { width } = useContentSize();
  const minSceneHeight = window.height * MIN_SCENE_RATIO;
  const { ref: sceneRef, onLayout: measureScene, height: sceneHeight } = useMeasuredFrame(minSceneHeight);
  const { houseWidth } = getHomeSceneGeometry(width, sceneHeight);
  const horizonY = insets.top + HEADER_HEIGHT + sceneHeight - houseWidth * HORIZON_OFFSET_RATIO;
  const pagination: Pagination = {
    canGoBack: day.date > range.startDate,
    canGoForward: day.date < range.endDate,
    onStep: (direction) => router.setParams({ date: addDays(day.date, direction) }),
  };

  return (
    <ChildScreen
      title={capitalizeText(title)}
      speechKey={day.date}
      parentHref="/calendar"
      backgroundLayout={{ horizonY, isLeftGroundClear: day.switchTime !== null, isRightGroundClear: !isLandscape }}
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
        <View ref={sceneRef} onLayout={measureScene} style={[styles.scene, { minHeight: minSceneHeight }]}>
          <DayScene day={day} width={width} height={sceneHeight} arrowColor={skyTextColor} />
        </View>
        <View>
          <DayCards day={day} width={width} />
        </View>
      </SwipeArea>
    </ChildScreen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, gap: CARD_GAP }, scene: { flexGrow: 1 } });
