import { MenuRow } from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/services/ServicesContext";
import { useAppSelector } from "@/store/hooks";
import { selectAccount } from "./accountSlice";
import { selectBackupStatus } from "./backup/backupSelectors";
import { useTimestampFormatter } from "./useTimestampFormatter";

const ATTENTION_APPEARANCE = { icon: "alert-circle", detailTone: "danger" } as const;

const APPEARANCES = {
  unavailable: { icon: "cloud-offline" },
  signedOut: { icon: "cloud" },
  signInRequired: ATTENTION_APPEARANCE,
  unapproved: { icon: "cloud", detailTone: "primary" },
  conflict: ATTENTION_APPEARANCE,
  uploading: { icon: "cloud-upload" },
  failed: ATTENTION_APPEARANCE,
  pending: { icon: "cloud-upload" },
  upToDate: { icon: "cloud-done" },
} as const;

export function AccountHubRow(): ReactNode {
  const { t } = useTranslation();
  const { backend } = useServices();
  const formatTimestamp = useTimestampFormatter();
  const status = useAppSelector((state) => (backend ? selectBackupStatus(state) : "unavailable"));
  const lastBackupAt = useAppSelector((state) => selectAccount(state)?.lastBackupAt);

  return (
    <MenuRow
      {...APPEARANCES[status]}
      title={t("account.title")}
      detail={t(`account.hub.${status}`, { time: lastBackupAt ? formatTimestamp(lastBackupAt) : "" })}
      onPress={() => router.navigate("/parent/account")}
    />
  );
}
