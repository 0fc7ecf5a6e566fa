import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useHardwareBack } from "@/navigation/useHardwareBack";
import { useServices } from "@/services/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectAccount } from "../accountSlice";
import { SignInFlow } from "../sign-in/SignInFlow";
import { UnavailableScreen } from "../UnavailableScreen";
import { useAccountScreenLifecycle } from "../useAccountScreenLifecycle";
import { RestorePreviewScreen } from "./RestorePreviewScreen";
import { signOutUnlessRestored } from "./restoreThunks";

/** Signs in and restores on a device without a calendar. Leaving it without restoring signs out again. */
export function RestoreScreen({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { backend } = useServices();
  const account = useAppSelector(selectAccount);
  const needsSignIn = backend !== null && (!account || account.isSessionExpired);
  const title = t("account.restore.screenTitle");

  useAccountScreenLifecycle();
  useEffect(() => () => dispatch(signOutUnlessRestored()), [dispatch]);
  // The steps of the sign-in handle the button themselves.
  useHardwareBack(needsSignIn ? null : onBack);

  if (needsSignIn) {
    return (
      <SignInFlow
        title={title}
        message={t("account.email.restoreMessage")}
        hint={t("account.email.crashReportsHint")}
        onBack={onBack}
      />
    );
  }
  if (!backend) return <UnavailableScreen title={title} onBack={onBack} />;
  return <RestorePreviewScreen title={title} onBack={onBack} />;
}
