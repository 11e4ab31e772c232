import type { ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an irreversible action. Confirming closes the sheet, and then runs onConfirm. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label={confirmLabel} variant="destructive" onPress={confirmAction} />
          <Button label={cancelLabel} variant="text" onPress={onClose} />
        </>
      }
    >
      <Text variant="secondary" color="textSecondary">
        {message}
      </Text>
    </Sheet>
  );
}
