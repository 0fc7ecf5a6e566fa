import { LockContext } from "@two-skies/ui";
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { MathGate } from "./MathGate";
import { reportParentActivity, selectIsUnlocked } from "./parentSessionSlice";

type Props = { prompt: string; onExit: () => void; children: ReactNode };

/**
 * Shows `children` during a parent session and the gate otherwise. They mount at the first unlock, and a later lock
 * only hides them, so that a draft survives it.
 */
export function ParentalGuard({ prompt, onExit, children }: Props): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLocked = !useAppSelector(selectIsUnlocked);
  const [wasUnlocked, setWasUnlocked] = useState(false);
  const [isExiting, setIsExiting] = useState(false);
  const lock = useMemo(
    () => ({ isLocked, reportActivity: () => dispatch(reportParentActivity()) }),
    [dispatch, isLocked],
  );

  if (!isLocked && !wasUnlocked) setWasUnlocked(true);

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  // A hidden form with unsaved changes blocks navigation, so `onExit` runs after `children` have unmounted.
  const finishExit = useEffectEvent(onExit);
  useEffect(() => {
    if (isExiting) finishExit();
  }, [isExiting]);

  /** Returns false to leave the touch to its target. Touches in a sheet pass here too, through the React tree. */
  function reportTouch(): boolean {
    lock.reportActivity();
    return false;
  }

  return (
    <>
      {wasUnlocked && !isExiting && (
        <View
          aria-hidden={isLocked}
          onStartShouldSetResponderCapture={reportTouch}
          style={[styles.content, isLocked && styles.hidden]}
        >
          <LockContext value={lock}>{children}</LockContext>
        </View>
      )}
      {isLocked && (
        <MathGate
          title={t("parentalGate.title")}
          prompt={wasUnlocked ? t("parentalGate.resumePrompt") : prompt}
          onBack={() => setIsExiting(true)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // iOS destroys the native views under `display: "none"`, and a destroyed stack reports its screens as dismissed:
  // https://github.com/react/react-native/issues/56656
  hidden: { position: "absolute", inset: 0, opacity: 0, pointerEvents: "none" },
});
