import { Headline, IconBadge, useIsShortWindow, type IconName } from "@two-skies/ui";
import type { ReactNode } from "react";

/** A headline above a field. It omits its icon where the keyboard needs the room. */
export function FormHeadline({ icon, ...textProps }: { icon: IconName; title: string; message: string }): ReactNode {
  const isShortWindow = useIsShortWindow();
  return <Headline picture={!isShortWindow && <IconBadge icon={icon} isLarge />} {...textProps} />;
}
