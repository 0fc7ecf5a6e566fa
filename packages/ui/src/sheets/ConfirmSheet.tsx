import type { ReactNode } from "react";
import { Button } from "../parent/Button";
import { ParentText } from "../parent/ParentText";
import { BottomSheet } from "./BottomSheet";

export type ConfirmSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  closeLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** Details under the message. */
  children?: ReactNode;
};

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  closeLabel,
  onConfirm,
  onCancel,
  isDestructive,
  children,
}: ConfirmSheetProps): ReactNode {
  const footer = (
    <>
      <Button label={confirmLabel} variant={isDestructive ? "danger" : "primary"} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </>
  );
  return (
    <BottomSheet title={title} closeLabel={closeLabel} onClose={onCancel} footer={footer}>
      <ParentText tone="muted">{message}</ParentText>
      {children}
    </BottomSheet>
  );
}
