import { Button, useToast } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/store/hooks";
import { restoreCloudCopy } from "./restoreThunks";

export function RestoreButton(): ReactNode {
  const { t, i18n } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  function restoreCalendar(): void {
    dispatch(restoreCloudCopy());
    // The restored settings can change the language, and `t` is bound to the previous one.
    showToast(i18n.t("account.restore.done"));
  }

  return <Button label={t("account.restore.confirm")} icon="cloud-download" onPress={restoreCalendar} />;
}
