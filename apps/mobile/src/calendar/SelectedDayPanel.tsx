import { HOME_COLORS } from "@two-skies/artwork";
import { ChildCard, childColors, ChildText, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_GAP } from "@/child/useContentSize";
import { capitalizeText } from "@/locale/capitalizeText";
import { useDateFormatter } from "@/locale/useDateFormatter";
import type { DayDetails } from "./calendarSelectors";
import { DayCards } from "./DayCards";
import { DayScene } from "./DayScene";

const SCENE_HEIGHTS = { row: 260, column: 210 };

type Props = { day: DayDetails; width: number; direction: "row" | "column" };

/** The detail of a day as tablets show it, next to the month. */
export function SelectedDayPanel({ day, width, direction }: Props): ReactNode {
  const { formatDate } = useDateFormatter();
  const sceneHeight = SCENE_HEIGHTS[direction];
  const columnWidth = direction === "row" ? (width - CARD_GAP) / 2 : width;

  return (
    <View style={[styles.panel, { width, flexDirection: direction }]}>
      <ChildCard style={[styles.sceneCard, { width: columnWidth, backgroundColor: HOME_COLORS[day.home].tint }]}>
        <ChildText variant="title" role="heading" isCentered>
          {capitalizeText(formatDate(day.date, "long"))}
        </ChildText>
        <View style={{ height: sceneHeight }}>
          <DayScene day={day} width={columnWidth - 2 * spacing.md} height={sceneHeight} arrowColor={childColors.text} />
        </View>
      </ChildCard>
      <DayCards day={day} width={columnWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: CARD_GAP },
  sceneCard: { gap: spacing.sm },
});
