import { ScreenHeader } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHardwareBack } from "@/navigation/useHardwareBack";
import { SetupProgress, type SetupStep } from "./SetupProgress";

type Props = { step: SetupStep; title: string; onBack: () => void };

/** Its back button and Android's both call `onBack`. */
export function SetupHeader({ step, title, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  useHardwareBack(onBack);

  return (
    <>
      <SetupProgress step={step} />
      <ScreenHeader title={title} backLabel={t("common.back")} onBack={onBack} />
    </>
  );
}
