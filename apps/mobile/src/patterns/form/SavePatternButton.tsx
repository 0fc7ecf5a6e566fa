import { validatePatternDraft, type PatternDraft } from "@two-skies/core";
import { Button } from "@two-skies/ui";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export function SavePatternButton({ draft, onPress }: { draft: PatternDraft; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const hasErrors = Object.values(validatePatternDraft(draft)).some(Boolean);
  return <Button label={t("patterns.save")} isDisabled={hasErrors} onPress={onPress} />;
}
