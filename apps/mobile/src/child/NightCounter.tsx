import { HomeIcon } from "@two-skies/artwork";
import type { Home } from "@two-skies/core";
import { PopIn, Sway, touchTarget } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { groupNights } from "./groupNights";
import { NightGroupButton } from "./NightGroupButton";
import { useChildLayout } from "./useChildLayout";
import { useSpeech } from "./useSpeech";

const CELL_GAP = 2;

type Props = {
  /** The home of each night to count, from tonight. It colors that night's bed. */
  nightHomes: Home[];
  /** The house after the last bed. */
  destinationHome: Home;
  /** The available width in points. */
  width: number;
};

/** Beds that the child taps to count aloud, in one or two rows. A new `key` starts the count again. */
export function NightCounter({ nightHomes, destinationHome, width }: Props): ReactNode {
  const { t } = useTranslation();
  const speakText = useSpeech();
  const { isTablet } = useChildLayout();
  const [countedNightCount, setCountedNightCount] = useState(0);
  const nightCount = nightHomes.length;
  const groups = groupNights(nightCount);

  const cellCount = groups.length + 1;
  const [minCellWidth, maxCellWidth] = isTablet ? [64, 108] : [touchTarget.child, 74];
  const getCellWidth = (columnCount: number): number => Math.floor((width + CELL_GAP) / columnCount) - CELL_GAP;
  const columnCount = getCellWidth(cellCount) >= minCellWidth ? cellCount : Math.ceil(cellCount / 2);
  const cellWidth = Math.min(getCellWidth(columnCount), maxCellWidth);
  const cellSize = { width: cellWidth, height: Math.max(cellWidth * 0.75, touchTarget.child) };
  const destination = <HomeIcon home={destinationHome} size={cellSize.height} />;

  function countUpTo(night: number): void {
    setCountedNightCount(night);
    speakText(() => (night === nightCount ? t("common.sleepCount", { count: night }) : String(night)));
  }

  return (
    <View style={[styles.grid, { width: columnCount * (cellWidth + CELL_GAP) }]}>
      {groups.map((group) => (
        <NightGroupButton
          key={group.lastNight}
          {...cellSize}
          group={group}
          homes={nightHomes.slice(group.firstNight - 1, group.lastNight)}
          isCounted={group.lastNight <= countedNightCount}
          onPress={() => countUpTo(group.lastNight)}
        />
      ))}
      <View style={[styles.destination, cellSize]}>
        {countedNightCount === nightCount ? (
          <PopIn>
            <Sway>{destination}</Sway>
          </PopIn>
        ) : (
          destination
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { alignSelf: "center", flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: CELL_GAP },
  destination: { alignItems: "center", justifyContent: "center" },
});
