import { buildMonth, getMonthStart, type IsoDate, type MonthSource } from "@two-skies/core";
import { useState } from "react";
import { useDateFormatter } from "@/locale/useDateFormatter";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { PAPER_SIZES, type Paper } from "./paperSizes";
import { renderCalendarHtml } from "./renderCalendarHtml";

export type PrintJob = { source: MonthSource; firstMonth: IsoDate; monthCount: number; paper: Paper };

type PrintStatus = "idle" | "pending" | "failed";

export function usePrintCalendar(): { status: PrintStatus; printCalendar: (job: PrintJob) => Promise<void> } {
  const { printer, crashReporter } = useServices();
  const formatter = useDateFormatter();
  const homeNames = useAppSelector(selectHomeNames);
  const [status, setStatus] = useState<PrintStatus>("idle");

  async function printCalendar({ source, firstMonth, monthCount, paper }: PrintJob): Promise<void> {
    const months = Array.from({ length: monthCount }, (_, index) =>
      buildMonth(source, getMonthStart(firstMonth, index)),
    );
    const html = renderCalendarHtml(months, { paper, homeNames, formatter });
    setStatus("pending");
    try {
      await printer.printHtml({ html, ...PAPER_SIZES[paper] });
      setStatus("idle");
    } catch (error) {
      crashReporter.captureError(error);
      setStatus("failed");
    }
  }

  return { status, printCalendar };
}
