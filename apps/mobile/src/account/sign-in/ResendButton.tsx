import { RESEND_COOLDOWN_SECONDS } from "@two-skies/core";
import { Button, ParentText, spacing } from "@two-skies/ui";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "@/services/ServicesContext";

type Props = { sentAtMs: number | null; isLoading: boolean; onPress: () => void };

/** Counts down by the clock, because timers stop while the parent is in the mail app. */
export function ResendButton({ sentAtMs, ...buttonProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.getEpochMs());
  // With the absolute value, a clock that is set back cannot lengthen the wait.
  const elapsedSeconds = sentAtMs === null ? Infinity : Math.floor(Math.abs(nowMs - sentAtMs) / 1000);
  const seconds = RESEND_COOLDOWN_SECONDS - elapsedSeconds;
  const isCoolingDown = seconds > 0;

  useEffect(() => {
    if (!isCoolingDown) return;
    const intervalId = setInterval(() => setNowMs(clock.getEpochMs()), 1000);
    return () => clearInterval(intervalId);
  }, [clock, isCoolingDown]);

  if (!isCoolingDown) return <Button label={t("account.code.resend")} variant="text" {...buttonProps} />;
  return (
    <ParentText variant="bodyBold" tone="muted" isCentered style={styles.countdown}>
      {t("account.code.resendIn", { seconds })}
    </ParentText>
  );
}

const styles = StyleSheet.create({ countdown: { padding: spacing.md } });
