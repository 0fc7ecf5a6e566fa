import { PuzzledCloud } from "@two-skies/artwork";
import { Banner, Button, EmptyState, Screen, Sway } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { RestoreScreen } from "@/account/restore/RestoreScreen";
import { ParentalGuard } from "@/parental-gate/ParentalGuard";
import { ResetFlow } from "@/settings/ResetFlow";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { loadStoredData } from "./loadStoredData";
import { selectReadError } from "./storageSlice";

const PICTURE_HEIGHT_RATIO = 0.18;

/** Shown while the stored data cannot be read. Only a completed restore or reset replaces the stored value. */
export function RecoveryScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { height: windowHeight } = useWindowDimensions();
  const readError = useAppSelector(selectReadError);
  const [step, setStep] = useState<"overview" | "restore" | "reset">("overview");
  const [isRetrying, setIsRetrying] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const showOverview = (): void => setStep("overview");

  async function retryRead(): Promise<void> {
    setIsRetrying(true);
    await dispatch(loadStoredData());
    setIsRetrying(false);
    setRetryCount((count) => count + 1);
  }

  if (readError === null) return null;
  if (step === "reset") return <ResetFlow title={t("recovery.reset")} onCancel={showOverview} />;
  if (step === "restore") {
    return (
      <ParentalGuard prompt={t("recovery.restorePrompt")} onExit={showOverview}>
        <RestoreScreen onBack={showOverview} />
      </ParentalGuard>
    );
  }

  return (
    <Screen>
      <EmptyState
        picture={
          <Sway>
            <PuzzledCloud size={windowHeight * PICTURE_HEIGHT_RATIO} />
          </Sway>
        }
        title={t(`recovery.${readError}.title`)}
        message={t(`recovery.${readError}.message`)}
      >
        {retryCount > 0 && <Banner tone="warning" message={t("recovery.retryFailed", { count: retryCount })} />}
        <Button label={t("common.tryAgain")} icon="refresh" isLoading={isRetrying} onPress={() => void retryRead()} />
        <Button label={t("recovery.restore")} variant="secondary" onPress={() => setStep("restore")} />
        <Button label={t("recovery.reset")} variant="dangerSecondary" onPress={() => setStep("reset")} />
      </EmptyState>
    </Screen>
  );
}
