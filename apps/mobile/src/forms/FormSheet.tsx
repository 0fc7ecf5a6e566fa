import { Button, ParentText, useAnnouncement } from "@two-skies/ui";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Confirmation } from "./Confirmation";
import { DiscardConfirmation } from "./DiscardConfirmation";
import { Sheet } from "./Sheet";

type Props = {
  title: string;
  saveLabel: string;
  hasChanges: boolean;
  /** Named above the save button, because a field with an error can be scrolled out of view. */
  invalidFieldLabels?: string[];
  onSave: () => void;
  onClose: () => void;
  /** Present when the form edits a stored record. `title` and `message` are those of the confirmation. */
  deletion?: { label: string; title: string; message: string; onDelete: () => void };
  children: ReactNode;
};

/** The sheet that adds or edits a record. It asks before discarding changes and before deleting. */
export function FormSheet({
  title,
  saveLabel,
  hasChanges,
  invalidFieldLabels = [],
  onSave,
  onClose,
  deletion,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useState<"discard" | "delete" | null>(null);
  const [saveCount, setSaveCount] = useState(0);
  const closeConfirmation = (): void => setConfirmation(null);

  function handleSave(): void {
    setSaveCount(saveCount + 1);
    onSave();
  }

  const footer = (
    <>
      {invalidFieldLabels.length > 0 && <RefusalNotice key={saveCount} fieldLabels={invalidFieldLabels} />}
      <Button label={saveLabel} onPress={handleSave} />
    </>
  );

  return (
    <Sheet title={title} onClose={hasChanges ? () => setConfirmation("discard") : onClose} footer={footer}>
      {children}
      {deletion && (
        <Button
          label={deletion.label}
          variant="dangerSecondary"
          icon="trash"
          onPress={() => setConfirmation("delete")}
        />
      )}
      {confirmation === "discard" && <DiscardConfirmation onConfirm={onClose} onCancel={closeConfirmation} />}
      {confirmation === "delete" && deletion && (
        <Confirmation
          title={deletion.title}
          message={deletion.message}
          confirmLabel={t("common.delete")}
          isDestructive
          onConfirm={deletion.onDelete}
          onCancel={closeConfirmation}
        />
      )}
    </Sheet>
  );
}

/** A new `key` announces it again. */
function RefusalNotice({ fieldLabels }: { fieldLabels: string[] }): ReactNode {
  const { t } = useTranslation();
  const message = t("common.form.notSaved", { fields: fieldLabels.join(", ") });
  useAnnouncement(message);

  return (
    <ParentText variant="label" tone="danger" role="alert" isCentered>
      {message}
    </ParentText>
  );
}
