import type { ReactElement } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({ onDiscard, onClose }: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      title="Discard your changes?"
      message="What you typed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
