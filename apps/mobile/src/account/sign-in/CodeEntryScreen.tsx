import { CODE_LIFETIME_MINUTES, SIGN_IN_CODE_LENGTH } from "@two-skies/core";
import { Banner, Button, fontFamilies, TextField } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ParentScreen } from "@/navigation/ParentScreen";
import { useHardwareBack } from "@/navigation/useHardwareBack";
import { ErrorBanner } from "../ErrorBanner";
import { FormHeadline } from "./FormHeadline";
import { ResendButton } from "./ResendButton";
import type { CodeFlow } from "./useCodeFlow";

type Props = { title: string; email: string; submitLabel: string; isDestructive?: boolean; flow: CodeFlow };

export function CodeEntryScreen({ title, email, submitLabel, isDestructive, flow }: Props): ReactNode {
  const { t } = useTranslation();
  const { code, status, error } = flow;
  const isCodeRefused = error?.reason === "invalidCode";
  const goBack = (): void => flow.openStep("request");
  useHardwareBack(goBack);

  const footer = (
    <Button
      label={submitLabel}
      variant={isDestructive ? "danger" : "primary"}
      isDisabled={code.length < SIGN_IN_CODE_LENGTH}
      isLoading={status === "verifying"}
      onPress={() => flow.verifyCode(code)}
    />
  );

  return (
    <ParentScreen title={title} onBack={goBack} footer={footer}>
      <FormHeadline icon="mail-open" title={t("account.code.title")} message={t("account.code.message", { email })} />
      {/* A maxLength would truncate a pasted "123 456". */}
      <TextField
        label={t("account.code.label")}
        hint={t("account.code.hint", { minutes: CODE_LIFETIME_MINUTES })}
        error={isCodeRefused ? t("account.errors.invalidCode") : undefined}
        value={code}
        onChangeText={flow.changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.5}
        style={styles.code}
      />
      {error && !isCodeRefused && <ErrorBanner {...error} />}
      {status === "resent" && <Banner tone="success" message={t("account.code.resent")} />}
      <ResendButton
        key={flow.sentAtMs}
        sentAtMs={flow.sentAtMs}
        isLoading={status === "sending"}
        onPress={flow.sendCode}
      />
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 60, fontFamily: fontFamilies.parentBold, fontSize: 30, letterSpacing: 10, textAlign: "center" },
});
