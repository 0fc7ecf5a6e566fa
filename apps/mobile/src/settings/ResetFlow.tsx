import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ParentScreen } from "@/navigation/ParentScreen";
import { MathGate } from "@/parental-gate/MathGate";
import { selectIsUnlocked } from "@/parental-gate/parentSessionSlice";
import { WelcomePicture } from "@/setup/WelcomePicture";
import { useAppSelector } from "@/store/hooks";
import { ResetConfirmation } from "./ResetConfirmation";

/** Asks its own math question, also during a parent session, and then for a confirmation. */
export function ResetFlow({ title, onCancel }: { title: string; onCancel: () => void }): ReactNode {
  const { t } = useTranslation();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const [isAnswered, setIsAnswered] = useState(false);

  if (!isAnswered || !isUnlocked) {
    return (
      <MathGate
        title={title}
        prompt={t("settings.reset.prompt")}
        onBack={onCancel}
        onCorrectAnswer={() => setIsAnswered(true)}
      />
    );
  }
  return (
    <ParentScreen title={title} onBack={onCancel}>
      <WelcomePicture houseWidth={140} />
      <ResetConfirmation onCancel={onCancel} />
    </ParentScreen>
  );
}
