import { BackupCloud, PuzzledCloud } from "@two-skies/artwork";
import type { ReactNode } from "react";
import { useIsShortWindow } from "./useIsShortWindow";

export function CloudPicture({ isPuzzled }: { isPuzzled?: boolean }): ReactNode {
  const size = useIsShortWindow() ? 88 : 140;
  return isPuzzled ? <PuzzledCloud size={size} /> : <BackupCloud size={size} />;
}
