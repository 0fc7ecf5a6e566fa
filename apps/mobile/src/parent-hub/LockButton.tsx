import {
  Icon,
  IconButton,
  parentColors,
  ParentPressable,
  ParentText,
  spacing,
  touchTarget,
  useIsLargeText,
} from "@two-skies/ui";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { parentSessionEnded } from "@/parental-gate/parentSessionSlice";
import { useAppDispatch } from "@/store/hooks";

/** Ends the parent session and returns to Today, for a parent who hands the device to the child. */
export function LockButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();

  function endSession(): void {
    dispatch(parentSessionEnded());
    router.dismissTo("/");
  }

  if (isLargeText)
    return <IconButton icon="lock-closed" tone="primary" label={t("parentHub.lock")} onPress={endSession} />;

  return (
    <ParentPressable label={t("parentHub.lock")} onPress={endSession} style={styles.button}>
      <Icon name="lock-closed" color={parentColors.primary} size={18} />
      <ParentText variant="bodyBold" tone="primary">
        {t("parentHub.lock")}
      </ParentText>
    </ParentPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTarget.parent,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
});
