import type { ReactNode } from 'react';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

type Props = Readonly<{
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  onHidden?: () => void;
  children?: ReactNode;
}>;

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isBusy,
  onConfirm,
  onCancel,
  ...sheetProps
}: Props): ReactNode {
  return (
    <Sheet
      {...sheetProps}
      onDismiss={isBusy ? undefined : onCancel}
      footer={
        <ButtonRow>
          <Button label={cancelLabel} variant="outlined" onPress={onCancel} isDisabled={isBusy} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'filled'}
            onPress={onConfirm}
            isBusy={isBusy}
          />
        </ButtonRow>
      }
    />
  );
}
