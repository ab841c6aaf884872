import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before the driver leaves a form while `hasUnsavedInput`. */
export function DiscardGuard({
  hasUnsavedInput,
}: Readonly<{ hasUnsavedInput: boolean }>): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const [isConfirmed, setIsConfirmed] = useState(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null && !isConfirmed}
      title="Discard what you entered?"
      message="It has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => setIsConfirmed(true)}
      onCancel={() => setBlockedAction(null)}
      onHidden={() => {
        if (isConfirmed && blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
