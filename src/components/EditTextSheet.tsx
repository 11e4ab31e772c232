import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from './FormField';
import { FormSheet } from './FormSheet';

interface EditTextSheetProps {
  title: string;
  label: string;
  initialText: string;
  schema: z.ZodType<string, string>;
  isMultiline?: boolean;
  /** `baseText` is the text that the edit started from, which the server needs to merge it. */
  onSave: (text: string, baseText: string) => Promise<unknown>;
  onClose: () => void;
}

export function EditTextSheet({
  title,
  label,
  initialText,
  schema,
  isMultiline = false,
  onSave,
  onClose,
}: EditTextSheetProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ text: schema, baseText: z.string() })),
    defaultValues: { text: initialText, baseText: initialText },
  });
  const saveText = handleSubmit(async ({ text, baseText }) => {
    if (text !== baseText) await onSave(text, baseText);
    onClose();
  });

  return (
    <FormSheet title={title} isDirty={formState.isDirty} onSubmit={saveText} onClose={onClose}>
      <FormField control={control} name="text" label={label} multiline={isMultiline} autoFocus />
    </FormSheet>
  );
}
