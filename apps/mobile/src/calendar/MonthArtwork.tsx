import { HOME_COLORS, HOME_ICON_VIEW_SIZE, HomeIconPaths, MARKER_COLORS, OVERRIDE_STAR_PATH } from "@two-skies/artwork";
import { HOMES, type CalendarMonth, type GridPosition, type IsoDate } from "@two-skies/core";
import { childColors } from "@two-skies/ui";
import { useId, type ReactNode } from "react";
import { Defs, G, Path, Svg, Use } from "react-native-svg";
import type { CellMetrics } from "./cellMetrics";

const STAR_VIEW_SIZE = 12;

type Props = { month: CalendarMonth; metrics: CellMetrics; today?: IsoDate; selectedDate?: IsoDate };

/** Every picture of a month on one canvas, because an `Svg` in each cell would be most of the grid's render time. */
export function MonthArtwork({ month, metrics, today, selectedDate }: Props): ReactNode {
  const idPrefix = useId();
  const { width, height, inset, iconSize, iconTop, starSize, starTop } = metrics;
  const currentDay = month.days.find((day) => day.date === today);
  const selectedDay = month.days.find((day) => day.date === selectedDate);
  const exceptionDays = month.days.filter((day) => day.exception);
  const eventDays = month.days.filter((day) => day.events.length > 0);

  return (
    <Svg width={width * 7} height={height * month.rowCount} aria-hidden>
      <Defs>
        {HOMES.map((home) => (
          <G key={home} id={idPrefix + home} transform={`scale(${iconSize / HOME_ICON_VIEW_SIZE})`}>
            <HomeIconPaths home={home} />
          </G>
        ))}
        <G id={`${idPrefix}star`} transform={`scale(${starSize / STAR_VIEW_SIZE})`}>
          <Path d={OVERRIDE_STAR_PATH} fill={MARKER_COLORS.override} stroke={childColors.card} strokeWidth={0.8} />
        </G>
      </Defs>
      {HOMES.map((home) => (
        <Path
          key={home}
          d={month.segments
            .filter((segment) => segment.home === home)
            .map((segment) => getOutlinePath(metrics, segment, segment.dayCount))
            .join("")}
          fill={HOME_COLORS[home].tint}
        />
      ))}
      {selectedDay && (
        <Path
          d={getOutlinePath(metrics, selectedDay)}
          fill={HOME_COLORS[selectedDay.home].symbol}
          stroke={childColors.text}
          strokeWidth={inset * 1.5}
          strokeDasharray={[inset * 3, inset * 3]}
        />
      )}
      {currentDay && (
        <Path d={getOutlinePath(metrics, currentDay)} fill="none" stroke={childColors.text} strokeWidth={inset * 1.5} />
      )}
      {month.days.map(({ dayOfMonth, home, rowIndex, columnIndex }) => (
        <Use
          key={dayOfMonth}
          href={`#${idPrefix}${home}`}
          x={columnIndex * width + (width - iconSize) / 2}
          y={rowIndex * height + iconTop}
        />
      ))}
      {exceptionDays.map(({ rowIndex, columnIndex }, index) => (
        <Use
          key={index}
          href={`#${idPrefix}star`}
          x={(columnIndex + 1) * width - starSize}
          y={rowIndex * height + starTop}
        />
      ))}
      {eventDays.length > 0 && (
        <Path
          d={eventDays.map((day) => getDotPath(metrics, day)).join("")}
          fill={MARKER_COLORS.event}
          stroke={childColors.card}
          strokeWidth={inset / 2}
        />
      )}
    </Svg>
  );
}

/** A rounded rectangle around `columnCount` cells that start at `position`. */
function getOutlinePath(metrics: CellMetrics, position: GridPosition, columnCount = 1): string {
  const { width, height, inset, cornerRadius: radius } = metrics;
  const edgeWidth = width * columnCount - 2 * (inset + radius);
  const edgeHeight = height - 2 * (inset + radius);
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${position.columnIndex * width + inset + radius} ${position.rowIndex * height + inset}`,
    `h${edgeWidth}${arc} ${radius} ${radius}`,
    `v${edgeHeight}${arc} ${-radius} ${radius}`,
    `h${-edgeWidth}${arc} ${-radius} ${-radius}`,
    `v${-edgeHeight}${arc} ${radius} ${-radius}z`,
  ].join("");
}

function getDotPath({ width, height, dotRadius, dotCenterY }: CellMetrics, position: GridPosition): string {
  const left = (position.columnIndex + 0.5) * width - dotRadius;
  const arc = `a${dotRadius} ${dotRadius} 0 0 0`;
  return `M${left} ${position.rowIndex * height + dotCenterY}${arc} ${2 * dotRadius} 0${arc} ${-2 * dotRadius} 0z`;
}
