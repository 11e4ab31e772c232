import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { MAX_DESCRIPTION_LENGTH } from '../../../common/limits';
import { formatDisplayUrl } from '../../../common/url';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { FormField } from '../../components/FormField';
import { FormSheet } from '../../components/FormSheet';
import { Text } from '../../components/Text';
import { TypeTile } from '../../components/Tile';
import { useContexts } from '../../hooks/useContexts';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useBookmarkByUrl } from '../../hooks/useItems';
import { useLibraryActions } from '../../hooks/useLibrary';
import { useShareInbox } from '../../hooks/useShareInbox';
import { useOpenDetail } from '../../navigation/detailNavigation';
import type { PendingShare } from '../../stores/shareStore';
import { showError, showSnackbar } from '../../stores/snackbarStore';
import { fonts, spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { parseSharedText } from '../../utils/sharedContent';
import { createTextSchema } from '../../utils/validation';

const schema = z.object({
  description: createTextSchema(MAX_DESCRIPTION_LENGTH),
  contextId: z.string().nullable(),
});

/** Shows the oldest share that has been neither saved nor discarded. */
export function ShareSheet(): ReactElement | null {
  const { share, removeShare } = useShareInbox();
  return share ? (
    <ShareForm key={share.id} share={share} onFinish={() => removeShare(share.id)} />
  ) : null;
}

interface ShareFormProps {
  share: PendingShare;
  onFinish: () => Promise<void>;
}

function ShareForm({ share, onFinish }: ShareFormProps): ReactElement {
  const actions = useLibraryActions();
  const openDetail = useOpenDetail();
  const { vibrate } = useDeviceActions();
  const { data: contexts = [] } = useContexts();
  const content = parseSharedText(share.text);
  const isBookmark = content.type === 'bookmark';
  const { data: existingBookmark } = useBookmarkByUrl(isBookmark ? content.url : null);
  const duplicate = existingBookmark?.id === share.id ? null : existingBookmark;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { description: '', contextId: null },
  });
  const closeSheet = (): Promise<void> => onFinish().catch(showError);

  const saveShare = handleSubmit(async ({ description, contextId }) => {
    const fields = { id: share.id, contextId };
    if (isBookmark)
      await actions.createBookmark({ ...content, ...fields, description: description || null });
    else await actions.createNote({ ...content, ...fields });
    await onFinish();
    vibrate();
    showSnackbar('Saved to your library');
  });

  return (
    <FormSheet
      title="Save to Carrel"
      submitLabel={duplicate ? 'Save again' : `Save ${content.type}`}
      isDirty={!duplicate || formState.isDirty}
      discardMessage="What you shared has not been saved."
      onSubmit={saveShare}
      onClose={closeSheet}
    >
      <Card style={styles.preview}>
        <TypeTile type={content.type} />
        <View style={styles.previewTexts}>
          <Text variant="cardTitle" numberOfLines={2}>
            {content.title}
          </Text>
          <Text variant="metadata" color="textTertiary" numberOfLines={isBookmark ? 1 : 4}>
            {isBookmark ? formatDisplayUrl(content.url) : content.body}
          </Text>
        </View>
      </Card>
      {duplicate && (
        <Banner
          icon="checkmark-circle-outline"
          message={`Already bookmarked on ${formatDate(duplicate.listedAt)}`}
          action={{
            label: 'View',
            onPress() {
              void closeSheet();
              openDetail({ name: 'Item', params: { itemId: duplicate.id } });
            },
          }}
        />
      )}
      {isBookmark && (
        <FormField
          control={control}
          name="description"
          label="Description"
          isLabelHidden
          placeholder="Add a description"
        />
      )}
      {contexts.length > 0 && (
        <View>
          <Text variant="secondary" style={styles.label}>
            Context
          </Text>
          <Controller
            control={control}
            name="contextId"
            render={({ field }) => (
              <ChipRow label="Context" gutter={spacing.xl}>
                <Chip
                  label="None"
                  isSelected={field.value === null}
                  onPress={() => field.onChange(null)}
                />
                {contexts.map(({ id, name, colour }) => (
                  <Chip
                    key={id}
                    label={name}
                    dotColour={colour}
                    isSelected={field.value === id}
                    onPress={() => field.onChange(id)}
                  />
                ))}
              </ChipRow>
            )}
          />
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  previewTexts: { flex: 1 },
  label: { fontFamily: fonts.medium },
});
