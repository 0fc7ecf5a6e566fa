import { FUTURE_MONTH_COUNT, getMonthStart } from "@two-skies/core";
import { Banner, Button, ChoiceField, MenuGroup, SwitchRow, StepperField } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectMonthSource } from "@/calendar/calendarSelectors";
import { selectToday } from "@/clock/clockSlice";
import { NumberField } from "@/forms/NumberField";
import { capitalizeText } from "@/locale/capitalizeText";
import { selectLanguageTag } from "@/locale/localeSelectors";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { ParentScreen } from "@/navigation/ParentScreen";
import { useAppSelector } from "@/store/hooks";
import { getDefaultPaper, PAPERS } from "./paperSizes";
import { PrintPreview } from "./PrintPreview";
import { usePrintCalendar } from "./usePrintCalendar";

const MAX_MONTH_COUNT = 12;

export function PrintScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { status, printCalendar } = usePrintCalendar();
  const today = useAppSelector(selectToday);
  const languageTag = useAppSelector(selectLanguageTag);
  const source = useAppSelector(selectMonthSource);
  const [monthOffset, setMonthOffset] = useState(0);
  const [monthCount, setMonthCount] = useState(1);
  const [paper, setPaper] = useState(getDefaultPaper(languageTag));
  const [includesEvents, setIncludesEvents] = useState(true);

  const firstMonth = getMonthStart(today, monthOffset);
  const job = { source: includesEvents ? source : { ...source, events: [] }, firstMonth, monthCount, paper };

  const footer = (
    <>
      {status === "failed" && <Banner tone="danger" message={t("printing.failed")} />}
      <Button
        icon="print"
        label={t("printing.print", { count: monthCount })}
        isLoading={status === "pending"}
        onPress={() => void printCalendar(job)}
      />
    </>
  );

  return (
    <ParentScreen title={t("printing.title")} footer={footer}>
      <PrintPreview job={job} />
      <StepperField
        label={t("printing.firstMonth")}
        value={monthOffset}
        valueText={capitalizeText(formatDate(firstMonth, "monthWithYear"))}
        min={0}
        max={FUTURE_MONTH_COUNT}
        decreaseLabel={t("calendar.previousMonth")}
        increaseLabel={t("calendar.nextMonth")}
        onChange={setMonthOffset}
      />
      <NumberField
        label={t("printing.months")}
        hint={monthCount > 1 ? t("printing.singleSidedHint") : undefined}
        value={monthCount}
        valueText={t("printing.monthCount", { count: monthCount })}
        min={1}
        max={MAX_MONTH_COUNT}
        onChange={setMonthCount}
      />
      <ChoiceField
        label={t("printing.paper")}
        options={PAPERS.map((value) => ({ value, label: t(`printing.papers.${value}`) }))}
        value={paper}
        onChange={setPaper}
      />
      <MenuGroup>
        <SwitchRow
          icon="calendar"
          title={t("printing.includeEvents")}
          value={includesEvents}
          onChange={setIncludesEvents}
        />
      </MenuGroup>
    </ParentScreen>
  );
}
