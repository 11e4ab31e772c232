import { useState, type ReactElement, type ReactNode } from 'react';

import { getErrorText } from '../utils/errorText';
import { Banner } from './Banner';
import { Button } from './Button';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  submitLabel?: string;
  /** True when closing would lose typed text; the sheet then asks first. */
  isDirty: boolean;
  discardMessage?: string;
  /** A rejection is shown in the sheet, which keeps the typed text. */
  onSubmit: () => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  title,
  submitLabel = 'Save',
  isDirty,
  discardMessage,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorText, setErrorText] = useState<string | null>(null);

  async function submitForm(): Promise<void> {
    setIsSubmitting(true);
    setErrorText(null);
    await onSubmit().catch((error: unknown) => setErrorText(getErrorText(error)));
    setIsSubmitting(false);
  }

  return (
    <>
      <Sheet
        title={title}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        footer={
          <>
            {errorText && <Banner icon="alert-circle-outline" message={errorText} isError />}
            <Button
              label={submitLabel}
              variant="accent"
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </>
        }
      >
        {children}
      </Sheet>
      {isConfirmingDiscard && (
        <DiscardSheet
          message={discardMessage}
          onDiscard={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
