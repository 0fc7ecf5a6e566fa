import { trimNames, type PatternDraft } from "@two-skies/core";
import { Screen } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PatternForm } from "@/patterns/form/PatternForm";
import { SavePatternButton } from "@/patterns/form/SavePatternButton";
import type { SetupDraft } from "./saveSetup";
import { SetupHeader } from "./SetupHeader";

type Props = { draft: SetupDraft; onChange: (draft: PatternDraft) => void; onSave: () => void; onBack: () => void };

export function PatternStep({ draft, onChange, onSave, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const { homeAName, homeBName } = trimNames(draft);

  return (
    <Screen
      header={<SetupHeader step="pattern" title={t("patterns.title")} onBack={onBack} />}
      footer={<SavePatternButton draft={draft} onPress={onSave} />}
    >
      <PatternForm draft={draft} homeNames={{ A: homeAName, B: homeBName }} coversEarlierDates onChange={onChange} />
    </Screen>
  );
}
