import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "./Confirmation";

type Props = { onConfirm: () => void; onCancel: () => void };

export function DiscardConfirmation(props: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Confirmation
      title={t("common.form.discardTitle")}
      message={t("common.form.discardMessage")}
      confirmLabel={t("common.form.discard")}
      cancelLabel={t("common.form.keepEditing")}
      isDestructive
      {...props}
    />
  );
}
