import { Button } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ParentScreen } from "@/navigation/ParentScreen";
import { useHardwareBack } from "@/navigation/useHardwareBack";
import { ErrorBanner } from "../ErrorBanner";
import type { CodeFlow } from "./useCodeFlow";

type Props = { title: string; flow: CodeFlow; onBack: () => void; children: ReactNode };

export function CodeRequestScreen({ title, flow, onBack, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { error } = flow;
  // An earlier request, or one that timed out, can have delivered a code that is still valid.
  const mayHaveCode = error?.reason === "rateLimited" || error?.reason === "offline";
  const footer = (
    <Button label={t("account.email.send")} isLoading={flow.status === "sending"} onPress={flow.sendCode} />
  );
  useHardwareBack(onBack);

  return (
    <ParentScreen title={title} onBack={onBack} footer={footer}>
      {children}
      {error && error.reason !== "invalidEmail" && <ErrorBanner {...error} />}
      {mayHaveCode && (
        <Button label={t("account.email.haveCode")} variant="text" onPress={() => flow.openStep("entry")} />
      )}
    </ParentScreen>
  );
}
