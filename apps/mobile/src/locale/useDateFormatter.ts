import { useAppSelector } from "@/store/hooks";
import type { DateFormatter } from "./createDateFormatter";
import { selectDateFormatter } from "./localeSelectors";

export function useDateFormatter(): DateFormatter {
  return useAppSelector(selectDateFormatter);
}
