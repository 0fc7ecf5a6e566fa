import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ParentScreen } from "@/navigation/ParentScreen";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { AccountSettings } from "./AccountSettings";
import { selectAccount } from "./accountSlice";
import { BackupPanel } from "./backup/BackupPanel";
import { RestoreSheet } from "./restore/RestoreSheet";
import { DeleteAccountFlow } from "./sign-in/DeleteAccountFlow";
import { SignInFlow } from "./sign-in/SignInFlow";
import { SignedOutScreen } from "./SignedOutScreen";
import { UnavailableScreen } from "./UnavailableScreen";
import { useAccountScreenLifecycle } from "./useAccountScreenLifecycle";

export function AccountScreen(): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const account = useAppSelector(selectAccount);
  const [flow, setFlow] = useState<"signIn" | "deleteAccount" | null>(null);
  const openSignIn = (): void => setFlow("signIn");
  const closeFlow = (): void => setFlow(null);
  useAccountScreenLifecycle();

  if (!backend) return <UnavailableScreen title={t("account.title")} />;
  if (flow === "signIn") {
    return (
      <SignInFlow
        title={t("account.email.screenTitle")}
        message={t("account.email.message")}
        onBack={closeFlow}
        onSignedIn={closeFlow}
      />
    );
  }
  if (!account) return <SignedOutScreen onSignIn={openSignIn} />;
  if (flow === "deleteAccount" && !account.isSessionExpired) {
    return <DeleteAccountFlow email={account.email} onClose={closeFlow} />;
  }
  return (
    <ParentScreen title={t("account.title")}>
      <BackupPanel onSignIn={openSignIn} />
      <AccountSettings
        account={account}
        onDelete={() => setFlow(account.isSessionExpired ? "signIn" : "deleteAccount")}
      />
      <RestoreSheet />
    </ParentScreen>
  );
}
