import { createMathQuestion, MAX_ANSWER_LENGTH } from "@two-skies/core";
import { ParentText } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ParentScreen } from "@/navigation/ParentScreen";
import { useServices } from "@/services/ServicesContext";
import { useAppDispatch } from "@/store/hooks";
import { submitAnswer } from "./gateAttemptsSlice";
import { Keypad } from "./Keypad";
import { useLockoutSeconds } from "./useLockoutSeconds";

const OPERATOR_SYMBOLS = { addition: "+", multiplication: "×" } as const;

export function MathGate({ onBack }: { onBack: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { random } = useServices();
  const [question, setQuestion] = useState(() => createMathQuestion(random.getFraction));
  const [answer, setAnswer] = useState("");
  const lockoutSeconds = useLockoutSeconds();

  function checkAnswer(): void {
    if (answer === "" || dispatch(submitAnswer(question, Number(answer)))) return;
    setQuestion(createMathQuestion(random.getFraction, question));
    setAnswer("");
  }

  return (
    <ParentScreen title={t("parentalGate.title")} onBack={onBack}>
      <ParentText variant="display" isCentered>
        {`${question.left} ${OPERATOR_SYMBOLS[question.operation]} ${question.right}`}
      </ParentText>
      <ParentText isCentered>{answer}</ParentText>
      <Keypad
        keyHeight={56}
        isDisabled={lockoutSeconds > 0}
        onDigit={(digit) => setAnswer((digits) => (digits + digit).slice(0, MAX_ANSWER_LENGTH))}
        onDelete={() => setAnswer((digits) => digits.slice(0, -1))}
        onSubmit={checkAnswer}
      />
    </ParentScreen>
  );
}
