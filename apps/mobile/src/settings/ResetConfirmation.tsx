import { Banner, Button, FieldRow, IconBadge, MenuGroup, Row } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "@/forms/Sheet";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { resetAllData } from "./resetAllData";
import { selectBackupCoverage } from "./selectBackupCoverage";

export function ResetConfirmation({ onCancel }: { onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  // Read once, because the reset signs out while this sheet is still open.
  const [backupCoverage] = useState(useAppSelector(selectBackupCoverage));
  const [isResetting, setIsResetting] = useState(false);

  function confirmReset(): void {
    setIsResetting(true);
    void dispatch(resetAllData());
  }

  function cancelReset(): void {
    if (!isResetting) onCancel();
  }

  // Cancel takes the position of the keypad's submit key, so that a double tap on that key cannot erase anything.
  const footer = (
    <FieldRow>
      <Button label={t("settings.reset.confirm")} variant="danger" isLoading={isResetting} onPress={confirmReset} />
      <Button label={t("common.cancel")} variant="secondary" isDisabled={isResetting} onPress={cancelReset} />
    </FieldRow>
  );
  return (
    <Sheet title={t("settings.reset.confirmTitle")} onClose={cancelReset} footer={footer}>
      <Banner
        tone={backupCoverage === "complete" ? "success" : "danger"}
        message={t(`settings.reset.backupCoverage.${backupCoverage}`)}
      />
      <MenuGroup>
        <Row
          leading={<IconBadge icon="trash" tone="danger" />}
          title={t("settings.reset.erasedTitle")}
          detail={t("settings.reset.erasedDetail")}
        />
        <Row
          leading={<IconBadge icon="cloud" tone="success" />}
          title={t("settings.reset.keptTitle")}
          detail={t("settings.reset.keptDetail")}
        />
      </MenuGroup>
    </Sheet>
  );
}
