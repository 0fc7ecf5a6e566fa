import { Headline, IconBadge, useIsLargeText, useIsShortWindow, type IconName } from "@two-skies/ui";
import type { ReactNode } from "react";

/** A headline above a field. It omits its icon where the keyboard needs the room. */
export function FormHeadline({ icon, ...textProps }: { icon: IconName; title: string; message: string }): ReactNode {
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  return <Headline picture={!isShortWindow && !isLargeText && <IconBadge icon={icon} isLarge />} {...textProps} />;
}
