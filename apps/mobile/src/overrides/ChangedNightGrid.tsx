import { HomeSymbol } from "@two-skies/artwork";
import {
  addDays,
  countNights,
  getDateParts,
  isDateInRange,
  listScheduleDays,
  type DateRange,
  type Home,
  type Schedule,
} from "@two-skies/core";
import { parentColors, ParentText, radius } from "@two-skies/ui";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { NightTile } from "@/schedule/NightTile";

const COLUMN_COUNT = 7;
const MAX_ROW_COUNT = 5;

type Props = { schedule: Schedule; range: DateRange; changedRanges: DateRange[] };

/**
 * `range` centered among its neighboring nights, with the changed nights in color. It repeats the text of the preview,
 * so it is hidden from the screen reader and left out for a range of more than about a month.
 */
export function ChangedNightGrid({ schedule, range, changedRanges }: Props): ReactNode {
  const { formatDate } = useDateFormatter();
  const nightCount = countNights(range);
  const rowCount = Math.ceil((nightCount + 2) / COLUMN_COUNT);
  if (rowCount > MAX_ROW_COUNT) return null;

  const tileCount = rowCount * COLUMN_COUNT;
  const days = listScheduleDays(
    schedule,
    addDays(range.startDate, -Math.floor((tileCount - nightCount) / 2)),
    tileCount,
  );

  return (
    <View aria-hidden style={styles.grid}>
      {days.slice(0, COLUMN_COUNT).map(({ date }) => (
        <ParentText
          key={date}
          variant="caption"
          tone="muted"
          isCentered
          maxFontSizeMultiplier={1.3}
          style={styles.cell}
        >
          {formatDate(date, "weekdayNarrow")}
        </ParentText>
      ))}
      {days.map(({ date, home }) => {
        const Tile = changedRanges.some((changedRange) => isDateInRange(date, changedRange))
          ? NightTile
          : UnchangedTile;
        return (
          <View key={date} style={styles.cell}>
            <Tile home={home} text={String(getDateParts(date).day)} />
          </View>
        );
      })}
    </View>
  );
}

function UnchangedTile({ home, text }: { home: Home; text: string }): ReactNode {
  return (
    <View style={styles.unchangedTile}>
      <ParentText tone="muted" maxFontSizeMultiplier={1.3} style={styles.unchangedText}>
        {text}
      </ParentText>
      <HomeSymbol home={home} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -2 },
  cell: { width: "14.28%", padding: 2 },
  unchangedTile: {
    flexGrow: 1,
    alignItems: "center",
    gap: 1,
    paddingTop: 2,
    paddingBottom: 5,
    borderRadius: radius.small,
    backgroundColor: parentColors.background,
  },
  unchangedText: { fontSize: 13 },
});
