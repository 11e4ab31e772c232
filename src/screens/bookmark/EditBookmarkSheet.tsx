import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Bookmark } from '../../../common/api/types';
import { MAX_DESCRIPTION_LENGTH, MAX_URL_LENGTH } from '../../../common/limits';
import { sanitizeWebUrl } from '../../../common/url';
import { FormField } from '../../components/FormField';
import { FormSheet } from '../../components/FormSheet';
import { useLibraryActions } from '../../hooks/useLibrary';
import { INVALID_URL_TEXT } from '../../utils/errorText';
import { createTextSchema, titleSchema } from '../../utils/validation';

const schema = z.object({
  title: titleSchema,
  url: createTextSchema(MAX_URL_LENGTH).refine(sanitizeWebUrl, INVALID_URL_TEXT),
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
});

interface EditBookmarkSheetProps {
  bookmark: Bookmark;
  onClose: () => void;
}

export function EditBookmarkSheet({ bookmark, onClose }: EditBookmarkSheetProps): ReactElement {
  const { updateItem } = useLibraryActions();
  const [baseValues] = useState({
    title: bookmark.title,
    url: bookmark.url,
    description: bookmark.description,
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...baseValues, description: baseValues.description ?? '' },
  });
  const saveBookmark = handleSubmit(async (values) => {
    await updateItem(
      bookmark.id,
      { ...values, description: values.description || null },
      baseValues,
    );
    onClose();
  });

  return (
    <FormSheet
      title="Edit bookmark"
      isDirty={formState.isDirty}
      onSubmit={saveBookmark}
      onClose={onClose}
    >
      <FormField control={control} name="title" label="Title" />
      <FormField
        control={control}
        name="url"
        label="Address"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField control={control} name="description" label="Description" multiline />
    </FormSheet>
  );
}
