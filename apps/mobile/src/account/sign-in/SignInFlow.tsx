import { TextField } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "@/store/hooks";
import { requestCode, signIn } from "../accountThunks";
import { CodeEntryScreen } from "./CodeEntryScreen";
import { CodeRequestScreen } from "./CodeRequestScreen";
import { FormHeadline } from "./FormHeadline";
import { useCodeFlow } from "./useCodeFlow";

type Props = {
  title: string;
  message: string;
  /** Shown under the field, where it does not push the field behind the keyboard. */
  hint?: string;
  onBack: () => void;
  onSignedIn?: () => void;
};

export function SignInFlow({ title, message, hint, onBack, onSignedIn }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [email, setEmail] = useState("");
  const flow = useCodeFlow({
    onSend: () => dispatch(requestCode(email, "signIn")),
    onVerify: (code) => dispatch(signIn(email, code)),
    onVerified: onSignedIn,
    verifiesAutomatically: true,
  });

  if (flow.step === "entry") {
    return <CodeEntryScreen title={title} email={email.trim()} submitLabel={t("account.code.signIn")} flow={flow} />;
  }
  return (
    <CodeRequestScreen title={title} flow={flow} onBack={onBack}>
      <FormHeadline icon="mail" title={t("account.email.title")} message={message} />
      <TextField
        label={t("account.email.label")}
        hint={hint}
        error={flow.error?.reason === "invalidEmail" ? t("account.errors.invalidEmail") : undefined}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={flow.sendCode}
        readOnly={flow.status === "sending"}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
      />
    </CodeRequestScreen>
  );
}
