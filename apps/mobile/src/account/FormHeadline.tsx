import { IconBadge, type IconName } from "@two-skies/ui";
import type { ReactNode } from "react";
import { Headline } from "./Headline";
import { useIsShortWindow } from "./useIsShortWindow";

/** A headline above a field. It omits its icon where the keyboard needs the room. */
export function FormHeadline({ icon, ...textProps }: { icon: IconName; title: string; message: string }): ReactNode {
  const isShortWindow = useIsShortWindow();
  return <Headline picture={!isShortWindow && <IconBadge icon={icon} isLarge />} {...textProps} />;
}
