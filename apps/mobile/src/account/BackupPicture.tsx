import { BackupCloud, PuzzledCloud } from "@two-skies/artwork";
import type { ReactNode } from "react";
import { useIsShortWindow } from "./useIsShortWindow";

export function BackupPicture({ hasError }: { hasError?: boolean }): ReactNode {
  const size = useIsShortWindow() ? 88 : 140;
  return hasError ? <PuzzledCloud size={size} /> : <BackupCloud size={size} />;
}
