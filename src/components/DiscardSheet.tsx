import type { ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  message?: string;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({
  message = 'What you typed here has not been saved.',
  onDiscard,
  onClose,
}: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Discard this?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Go back"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
