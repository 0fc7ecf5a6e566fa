import { getSeriesPage, type EventSeries, type IsoDate } from "@two-skies/core";
import { Button, IconButton, OptionGrid, ParentText, useIsLargeText } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { selectToday } from "@/clock/clockSlice";
import { Sheet } from "@/forms/Sheet";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { useAppSelector } from "@/store/hooks";

type Props = {
  series: EventSeries;
  skippedDates: IsoDate[];
  onChange: (skippedDates: IsoDate[]) => void;
  onClose: () => void;
};

/** Pages through every date of `series`. A tap skips a date or brings it back. */
export function SkippedDatesSheet({ series, skippedDates, onChange, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateInContext } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const [pageOffset, setPageOffset] = useState(0);
  const { dates, hasPrevious, hasNext } = getSeriesPage(series, useAppSelector(selectToday), pageOffset);

  function toggleDate(date: IsoDate): void {
    onChange(skippedDates.includes(date) ? skippedDates.filter((other) => other !== date) : [...skippedDates, date]);
  }

  const options = dates.map((date) => ({
    value: date,
    label: t("events.skip.dateLabel", { date: formatDateInContext(date, "short") }),
    content: <SeriesDate text={formatDateInContext(date, "short")} isSkipped={skippedDates.includes(date)} />,
  }));
  const footer = (
    <View style={styles.footer}>
      <IconButton
        icon="chevron-back"
        label={t("events.skip.earlier")}
        isDisabled={!hasPrevious}
        onPress={() => setPageOffset(pageOffset - 1)}
      />
      <View style={styles.doneButton}>
        <Button label={t("common.done")} onPress={onClose} />
      </View>
      <IconButton
        icon="chevron-forward"
        label={t("events.skip.later")}
        isDisabled={!hasNext}
        onPress={() => setPageOffset(pageOffset + 1)}
      />
    </View>
  );

  return (
    <Sheet title={t("events.skip.label")} onClose={onClose} footer={footer}>
      <ParentText tone="muted">{t("events.skip.hint")}</ParentText>
      <OptionGrid
        label={t("events.skip.label")}
        role="checkbox"
        columnCount={isLargeText ? 1 : 2}
        options={options}
        checkedValues={skippedDates}
        onPressOption={toggleDate}
      />
    </Sheet>
  );
}

function SeriesDate({ text, isSkipped }: { text: string; isSkipped: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ParentText variant="bodyBold" isCentered style={isSkipped && styles.skippedDate}>
        {text}
      </ParentText>
      {isSkipped && (
        <ParentText variant="label" tone="primary" isCentered>
          {t("events.skip.skipped")}
        </ParentText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", alignItems: "center", gap: 12 },
  doneButton: { flex: 1 },
  skippedDate: { textDecorationLine: "line-through" },
});
