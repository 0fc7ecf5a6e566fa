import { isSameYear, type DateRange } from "@two-skies/core";
import { useIsLargeText } from "@two-skies/ui";
import { useTranslation } from "react-i18next";
import { preventLineBreaks } from "@/locale/preventLineBreaks";
import { useDateFormatter } from "@/locale/useDateFormatter";

/** Returns a function that writes a range as "Jan 30 to Jan 31", or as one date if it holds one day. */
export function useDateRangeFormatter(): (range: DateRange, style: "short" | "monthDay") => string {
  const { t } = useTranslation();
  const { formatDate, formatDateInContext } = useDateFormatter();
  const isLargeText = useIsLargeText();

  return ({ startDate, endDate }, style) => {
    const end = formatDateInContext(endDate, style);
    if (startDate === endDate) return end;
    const start = isSameYear(startDate, endDate) ? formatDate(startDate, style) : formatDateInContext(startDate, style);
    // In large text one date can be wider than a line, and would otherwise break inside a number.
    if (isLargeText) return t("common.dateRange", { start, end });
    return t("common.dateRange", { start: preventLineBreaks(start), end: preventLineBreaks(end) });
  };
}
