import { maskEmail } from "@two-skies/core";
import { Banner, EmptyState, IconBadge, useToast } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/store/hooks";
import { deleteAccount, requestCode } from "../accountThunks";
import { CodeEntryScreen } from "./CodeEntryScreen";
import { CodeRequestScreen } from "./CodeRequestScreen";
import { useCodeFlow } from "./useCodeFlow";

/** Needs a fresh e-mailed code, because the signed-in device visits both homes. */
export function DeleteAccountFlow({ email, onClose }: { email: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const title = t("account.deletion.action");
  const flow = useCodeFlow({
    onSend: () => dispatch(requestCode(email, "deleteAccount")),
    onVerify: (code) => dispatch(deleteAccount(code)),
    onVerified: () => {
      showToast(t("account.deletion.done"));
      onClose();
    },
    verifiesAutomatically: false,
  });

  if (flow.step === "entry") {
    return (
      <CodeEntryScreen
        title={title}
        email={maskEmail(email)}
        submitLabel={t("account.deletion.confirm")}
        isDestructive
        flow={flow}
      />
    );
  }
  return (
    <CodeRequestScreen title={title} flow={flow} onBack={onClose}>
      <EmptyState
        picture={<IconBadge icon="trash" tone="danger" isLarge />}
        title={t("account.deletion.title")}
        message={t("account.deletion.message")}
      >
        <Banner message={t("account.deletion.codeNotice", { email: maskEmail(email) })} />
      </EmptyState>
    </CodeRequestScreen>
  );
}
