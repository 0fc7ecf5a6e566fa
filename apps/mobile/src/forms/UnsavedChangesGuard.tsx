import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactNode } from "react";
import { DiscardConfirmation } from "./DiscardConfirmation";

/** Asks before the route is left by the back button, Android's back button or a swipe. */
export function UnsavedChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardConfirmation onConfirm={() => navigation.dispatch(blockedAction)} onCancel={() => setBlockedAction(null)} />
  );
}
