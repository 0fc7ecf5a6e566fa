import { createMathQuestion, MAX_ANSWER_LENGTH } from "@two-skies/core";
import { IconBadge, spacing } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ParentScreen } from "@/navigation/ParentScreen";
import { useHardwareBack } from "@/navigation/useHardwareBack";
import { useServices } from "@/services/ServicesContext";
import { useAppDispatch } from "@/store/hooks";
import { submitAnswer } from "./gateAttemptsSlice";
import { Keypad } from "./Keypad";
import { LockoutCountdown } from "./LockoutCountdown";
import { QuestionPanel } from "./QuestionPanel";
import { useRemainingLockoutMs } from "./useRemainingLockoutMs";

const MIN_WINDOW_HEIGHT_FOR_BADGE = 660;

type Props = { title: string; prompt: string; onBack: () => void; onCorrectAnswer?: () => void };

/** A whole screen that asks a math question. A correct answer starts the parent session. */
export function MathGate({ title, prompt, onBack, onCorrectAnswer }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const { random } = useServices();
  const { height: windowHeight } = useWindowDimensions();
  const [question, setQuestion] = useState(() => createMathQuestion(random.getFraction));
  const [answer, setAnswer] = useState("");
  const [isRetry, setIsRetry] = useState(false);
  const remainingLockoutMs = useRemainingLockoutMs();
  const isLockedOut = remainingLockoutMs > 0;
  useHardwareBack(onBack);

  function checkAnswer(): void {
    if (answer === "") return;
    if (dispatch(submitAnswer(question, Number(answer)))) {
      onCorrectAnswer?.();
      return;
    }
    setQuestion(createMathQuestion(random.getFraction, question));
    setAnswer("");
    setIsRetry(true);
  }

  return (
    <ParentScreen title={title} onBack={onBack}>
      <View style={styles.gate}>
        <View style={styles.display}>
          {isLockedOut ? (
            <LockoutCountdown remainingMs={remainingLockoutMs} />
          ) : (
            <>
              {windowHeight >= MIN_WINDOW_HEIGHT_FOR_BADGE && <IconBadge icon="lock-closed" isLarge />}
              <QuestionPanel prompt={prompt} question={question} answer={answer} isRetry={isRetry} />
            </>
          )}
        </View>
        <Keypad
          isDisabled={isLockedOut}
          onDigit={(digit) => setAnswer((digits) => (digits + digit).slice(0, MAX_ANSWER_LENGTH))}
          onDelete={() => setAnswer((digits) => digits.slice(0, -1))}
          onSubmit={checkAnswer}
        />
      </View>
    </ParentScreen>
  );
}

const styles = StyleSheet.create({
  gate: { flexGrow: 1, width: "100%", maxWidth: 420, alignSelf: "center", justifyContent: "center", gap: spacing.md },
  display: { flexGrow: 1, maxHeight: 440, alignItems: "center", justifyContent: "center", gap: 12 },
});
