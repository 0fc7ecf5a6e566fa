import { useState } from "react";

type DraftState<Draft, Errors> = {
  draft: Draft;
  updateDraft: (changes: Partial<Draft>) => void;
  hasChanges: boolean;
  /** Empty until the first `submitDraft`. After it, an error disappears as soon as its field is corrected. */
  errors: Partial<Errors>;
  /** Calls `onValid` if the draft has no errors, and shows the errors otherwise. */
  submitDraft: (onValid: (draft: Draft) => void) => void;
};

/** `validateDraft` returns an error code, or undefined, for each field. */
export function useDraft<Draft extends object, Errors extends object>(
  createInitialDraft: () => Draft,
  validateDraft: (draft: Draft) => Errors,
): DraftState<Draft, Errors> {
  const [initialDraft] = useState(createInitialDraft);
  const [draft, setDraft] = useState(initialDraft);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const errors = validateDraft(draft);

  return {
    draft,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    hasChanges: JSON.stringify(draft) !== JSON.stringify(initialDraft),
    errors: wasSubmitted ? errors : {},
    submitDraft(onValid) {
      setWasSubmitted(true);
      if (Object.values(errors).every((error) => error === undefined)) onValid(draft);
    },
  };
}
