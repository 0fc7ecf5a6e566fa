import { StepProgress, useAnnouncement } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

const SETUP_STEPS = ["names", "pattern", "reminder"] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export function SetupProgress({ step }: { step: SetupStep }): ReactNode {
  const { t } = useTranslation();
  const stepIndex = SETUP_STEPS.indexOf(step);
  const label = t("setup.progress", { step: stepIndex + 1, total: SETUP_STEPS.length });
  // The steps share one route, so the screen reader does not notice a new one by itself.
  useAnnouncement(label);

  return <StepProgress label={label} stepIndex={stepIndex} stepCount={SETUP_STEPS.length} />;
}
