import { GATE_LOCKOUT_MS } from "@two-skies/core";
import { parentColors, ParentText, spacing, useAnnouncement } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Circle, Svg } from "react-native-svg";

const RING_SIZE = 120;
const RING_PROPS = { cx: 60, cy: 60, r: 55, strokeWidth: 8, fill: "none" };
const CIRCUMFERENCE = 2 * Math.PI * RING_PROPS.r;

export function LockoutCountdown({ remainingMs }: { remainingMs: number }): ReactNode {
  const { t } = useTranslation();
  const remainingSeconds = Math.ceil(remainingMs / 1000);
  useAnnouncement(t("parentalGate.lockout.title"));

  return (
    <View style={styles.countdown}>
      <View aria-hidden style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
          <Circle {...RING_PROPS} stroke={parentColors.divider} />
          <Circle
            {...RING_PROPS}
            stroke={parentColors.primary}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * remainingMs) / GATE_LOCKOUT_MS, CIRCUMFERENCE]}
            transform={`rotate(-90 ${RING_PROPS.cx} ${RING_PROPS.cy})`}
          />
        </Svg>
        <ParentText variant="display" style={styles.seconds}>
          {remainingSeconds}
        </ParentText>
      </View>
      <ParentText variant="heading" role="heading" isCentered>
        {t("parentalGate.lockout.title")}
      </ParentText>
      <ParentText tone="muted" role="timer" isCentered>
        {t("parentalGate.lockout.remainingSeconds", { count: remainingSeconds })}
      </ParentText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { alignItems: "center", gap: spacing.xs },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: "center", justifyContent: "center", marginBottom: 12 },
  seconds: { fontSize: 44 },
});
