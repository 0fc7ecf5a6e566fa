import { addDays } from "@two-skies/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { useAppSelector } from "@/store/hooks";
import { useTimestampFormatter } from "../useTimestampFormatter";
import { CalendarSummaryCard } from "./CalendarSummaryCard";
import type { ReadableBackup } from "./fetchedBackup";

export function BackupSummaryCard({
  fetchedBackup: { calendar, updatedAt },
}: {
  fetchedBackup: ReadableBackup;
}): ReactNode {
  const { t } = useTranslation();
  const formatTimestamp = useTimestampFormatter();
  const today = useAppSelector(selectToday);
  // `updatedAt` never decreases, so after one upload with a clock set ahead it no longer tells when a backup was made.
  const isInFuture = Date.parse(updatedAt) > Date.parse(addDays(today, 2));
  const detail = isInFuture
    ? t("account.summary.unknownDate")
    : t("account.summary.savedAt", { time: formatTimestamp(updatedAt) });

  return <CalendarSummaryCard icon="cloud" title={t("account.summary.backup")} detail={detail} calendar={calendar} />;
}
