import { createPatternDraft, validateNames } from "@two-skies/core";
import { Banner, DoubleTapGuard } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RestoreScreen } from "@/account/restore/RestoreScreen";
import { selectToday } from "@/clock/clockSlice";
import { useDraft } from "@/forms/useDraft";
import { ReminderSetupStep } from "@/reminders/ReminderSetupStep";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { NamesStep } from "./NamesStep";
import { PatternStep } from "./PatternStep";
import { saveSetup, type SetupDraft } from "./saveSetup";
import { SetupHeader } from "./SetupHeader";
import type { SetupStep } from "./SetupProgress";
import { selectIsCalendarRestored, setupFinished } from "./setupSlice";

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const isCalendarRestored = useAppSelector(selectIsCalendarRestored);
  const [step, setStep] = useState<SetupStep | "restore">("names");
  const { draft, updateDraft, errors, submitDraft } = useDraft(
    (): SetupDraft => ({ childName: "", homeAName: "", homeBName: "", ...createPatternDraft(today) }),
    validateNames,
  );

  function savePattern(): void {
    dispatch(saveSetup(draft));
    setStep("reminder");
  }

  function renderStep(): ReactNode {
    if (isCalendarRestored) {
      const header = <Banner tone="success" message={t("account.restore.done")} />;
      return <ReminderSetupStep header={header} onDone={() => dispatch(setupFinished())} />;
    }
    switch (step) {
      case "names":
        return (
          <NamesStep
            names={draft}
            errors={errors}
            onChange={updateDraft}
            onSubmit={() => submitDraft(() => setStep("pattern"))}
            onRestore={() => setStep("restore")}
          />
        );
      case "pattern":
        return (
          <PatternStep draft={draft} onChange={updateDraft} onSave={savePattern} onBack={() => setStep("names")} />
        );
      case "reminder":
        return (
          <ReminderSetupStep
            header={<SetupHeader step="reminder" title={t("setup.lastStep")} onBack={() => setStep("pattern")} />}
            onDone={() => dispatch(setupFinished())}
          />
        );
      case "restore":
        return <RestoreScreen onBack={() => setStep("names")} />;
    }
  }

  return (
    <>
      {renderStep()}
      <DoubleTapGuard key={isCalendarRestored ? "reminder" : step} />
    </>
  );
}
