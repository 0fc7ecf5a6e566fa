import { maskEmail, type Account } from "@two-skies/core";
import { Banner, Button, MenuGroup, MenuRow, Row, SwitchRow, useToast } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "@/forms/Confirmation";
import { useAppDispatch } from "@/store/hooks";
import { crashReportingToggled } from "./accountSlice";
import { signOut } from "./signOut";

export function AccountSettings({ account, onDelete }: { account: Account; onDelete: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  function confirmSignOut(): void {
    void dispatch(signOut());
    showToast(t("account.signOut.done"));
  }

  return (
    <>
      <MenuGroup title={t("account.settings.title")}>
        <Row icon="mail" title={t("account.settings.signedInAs")} detail={maskEmail(account.email)} />
        <SwitchRow
          icon="bug"
          title={t("account.settings.crashReports")}
          detail={t("account.settings.crashReportsDetail")}
          value={account.isCrashReportingOn}
          onChange={(isOn) => dispatch(crashReportingToggled(isOn))}
        />
        <MenuRow icon="log-out" title={t("account.signOut.action")} onPress={() => setIsConfirmingSignOut(true)} />
      </MenuGroup>
      <Button label={t("account.deletion.action")} icon="trash" variant="dangerSecondary" onPress={onDelete} />
      {isConfirmingSignOut && (
        <Confirmation
          title={t("account.signOut.title")}
          message={t("account.signOut.message")}
          confirmLabel={t("account.signOut.confirm")}
          onConfirm={confirmSignOut}
          onCancel={() => setIsConfirmingSignOut(false)}
        >
          {account.hasPendingChanges && <Banner tone="warning" message={t("account.signOut.pendingWarning")} />}
        </Confirmation>
      )}
    </>
  );
}
