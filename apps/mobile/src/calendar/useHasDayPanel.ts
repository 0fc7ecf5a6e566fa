import { useIsLargeText } from "@two-skies/ui";
import { useChildLayout } from "@/child/useChildLayout";

/** True on a tablet, unless large text leaves no room for the selected day next to the month. */
export function useHasDayPanel(): boolean {
  const { isTablet } = useChildLayout();
  const isLargeText = useIsLargeText();
  return isTablet && !isLargeText;
}
