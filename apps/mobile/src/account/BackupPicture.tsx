import { BackupCloud, PuzzledCloud } from "@two-skies/artwork";
import { useIsShortWindow } from "@two-skies/ui";
import type { ReactNode } from "react";

export function BackupPicture({ hasError }: { hasError?: boolean }): ReactNode {
  const size = useIsShortWindow() ? 88 : 140;
  return hasError ? <PuzzledCloud size={size} /> : <BackupCloud size={size} />;
}
