import { HOME_COLORS } from "@two-skies/artwork";
import { ChildCard, childColors, ChildText, radius, spacing } from "@two-skies/ui";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { CARD_GAP } from "@/child/useContentSize";
import { capitalizeText } from "@/locale/capitalizeText";
import { useDateFormatter } from "@/locale/useDateFormatter";
import type { DayDetails } from "./calendarSelectors";
import { DayCards } from "./DayCards";
import { DayScene } from "./DayScene";

const SCENE_HEIGHTS = { row: 260, column: 150 };
/** The scene's share of the width when the cards are beside it. */
const ROW_SCENE_RATIO = 0.42;

type Props = { day: DayDetails; width: number; direction: "row" | "column" };

/** The detail of a day as tablets show it, next to the month. */
export function SelectedDayPanel({ day, width, direction }: Props): ReactNode {
  const { formatDate } = useDateFormatter();
  const sceneHeight = SCENE_HEIGHTS[direction];
  const sceneWidth = direction === "row" ? width * ROW_SCENE_RATIO : width;
  const cardsWidth = direction === "row" ? width - sceneWidth - CARD_GAP : width;

  return (
    <View style={[styles.panel, { width, flexDirection: direction }]}>
      <ChildCard style={[styles.sceneCard, { width: sceneWidth, backgroundColor: HOME_COLORS[day.home].tint }]}>
        <ChildText variant="heading" role="heading" isCentered>
          {capitalizeText(formatDate(day.date, "long"))}
        </ChildText>
        <View style={{ height: sceneHeight }}>
          <DayScene day={day} width={sceneWidth - 2 * spacing.md} height={sceneHeight} arrowColor={childColors.text} />
        </View>
      </ChildCard>
      <View style={styles.cards}>
        <ScrollView
          key={day.date}
          nestedScrollEnabled
          persistentScrollbar
          tabIndex={0}
          style={styles.scrollView}
          contentContainerStyle={styles.scrollContent}
        >
          <DayCards day={day} width={cardsWidth} />
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: CARD_GAP },
  sceneCard: { gap: spacing.xs },
  cards: { flexGrow: 1 },
  // Out of the flow, so that a long day scrolls while the month stays. It reaches below the panel for the cards' shadow.
  scrollView: { position: "absolute", top: 0, right: 0, bottom: -spacing.xs, left: 0, borderRadius: radius.parent },
  scrollContent: { flexGrow: 1, paddingBottom: spacing.xs },
});
