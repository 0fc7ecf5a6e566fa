import { ConfirmSheet, type ConfirmSheetProps } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

type Props = Omit<ConfirmSheetProps, "closeLabel" | "cancelLabel"> & { cancelLabel?: string };

export function Confirmation(props: Props): ReactNode {
  const { t } = useTranslation();
  return <ConfirmSheet closeLabel={t("common.close")} cancelLabel={t("common.cancel")} {...props} />;
}
