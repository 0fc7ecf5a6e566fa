import {
  createContinuationDraft,
  toPatternDraft,
  validatePatternDraft,
  type PatternChange,
  type PatternChangeOptions,
} from "@two-skies/core";
import { useToast } from "@two-skies/ui";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { selectToday } from "@/clock/clockSlice";
import { UnsavedChangesGuard } from "@/forms/UnsavedChangesGuard";
import { useDraft } from "@/forms/useDraft";
import { ParentScreen } from "@/navigation/ParentScreen";
import { useGoBack } from "@/navigation/useGoBack";
import { selectHomeNames } from "@/profile/profileSelectors";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { PatternForm } from "./form/PatternForm";
import { SavePatternButton } from "./form/SavePatternButton";
import { patternsChanged, selectPatterns } from "./patternsSlice";
import { preparePatternChanges } from "./preparePatternChanges";
import { SavePatternSheet } from "./SavePatternSheet";

/** Edits the pattern with the route's `id`. Without one it adds a pattern that starts as a copy of the current one. */
export function PatternEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const goBack = useGoBack("/parent/patterns");
  const patterns = useAppSelector(selectPatterns);
  const homeNames = useAppSelector(selectHomeNames);
  const today = useAppSelector(selectToday);
  const [editedPattern] = useState(patterns.find((pattern) => pattern.id === id));
  const { draft, updateDraft, hasChanges } = useDraft(
    () => (editedPattern ? toPatternDraft(editedPattern) : createContinuationDraft(patterns, today)),
    validatePatternDraft,
  );
  const [changeOptions, setChangeOptions] = useState<PatternChangeOptions | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  // Leaving waits for the render that turns off the guard.
  const leaveScreen = useEffectEvent(goBack);
  useEffect(() => {
    if (isSaved) leaveScreen();
  }, [isSaved]);

  function reviewChanges(): void {
    if (editedPattern && !hasChanges) goBack();
    else setChangeOptions(dispatch(preparePatternChanges(draft, editedPattern)));
  }

  function saveChange(change: PatternChange): void {
    dispatch(patternsChanged(change.patterns));
    showToast(t("patterns.saving.done"));
    setChangeOptions(null);
    setIsSaved(true);
  }

  return (
    <ParentScreen
      title={t(editedPattern ? "patterns.editTitle" : "patterns.newTitle")}
      footer={<SavePatternButton draft={draft} onPress={reviewChanges} />}
    >
      <PatternForm draft={draft} homeNames={homeNames} onChange={updateDraft} />
      {changeOptions && (
        <SavePatternSheet options={changeOptions} onSave={saveChange} onClose={() => setChangeOptions(null)} />
      )}
      <UnsavedChangesGuard hasChanges={hasChanges && !isSaved} />
    </ParentScreen>
  );
}
