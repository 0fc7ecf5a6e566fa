import { addDays } from "@two-skies/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { useAppSelector } from "@/store/hooks";
import { CalendarCopyCard } from "./CalendarCopyCard";
import type { ReadableCloudCopy } from "./cloudCopy";
import { useTimestampFormatter } from "./useTimestampFormatter";

export function CloudCopyCard({ cloudCopy: { calendar, updatedAt } }: { cloudCopy: ReadableCloudCopy }): ReactNode {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const today = useAppSelector(selectToday);
  // `updatedAt` never decreases, so after one upload with a clock set ahead it no longer tells when a backup was made.
  const isInFuture = Date.parse(updatedAt) > Date.parse(addDays(today, 2));
  const detail = isInFuture
    ? t("account.copy.unknownDate")
    : t("account.copy.savedAt", { time: formatTimestamp(updatedAt) });

  return <CalendarCopyCard icon="cloud" title={t("account.copy.cloud")} detail={detail} calendar={calendar} />;
}
