import { toLocalDateTime, type Timestamp } from "@two-skies/core";
import { useTranslation } from "react-i18next";
import { selectTimeZone, selectToday } from "@/clock/clockSlice";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { useAppSelector } from "@/store/hooks";

/** Returns a function that formats a timestamp as "today at 4:12 PM" or "Jan 12 at 4:12 PM". */
export function useTimestampFormatter(): (timestamp: Timestamp) => string {
  const { t } = useTranslation();
  const { formatDateInContext, formatTime } = useDateFormatter();
  const timeZone = useAppSelector(selectTimeZone);
  const today = useAppSelector(selectToday);

  return (timestamp) => {
    const { date, time } = toLocalDateTime(Date.parse(timestamp), timeZone);
    if (date === today) return t("account.time.today", { time: formatTime(time) });
    return t("account.time.otherDay", { date: formatDateInContext(date, "monthDay"), time: formatTime(time) });
  };
}
