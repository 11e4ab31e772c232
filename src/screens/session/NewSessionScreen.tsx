import { zodResolver } from '@hookform/resolvers/zod';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import {
  MAX_SESSION_NOTE_LENGTH,
  MAX_TAB_COUNT,
  MAX_TITLE_LENGTH,
  MAX_URL_LENGTH,
} from '../../../common/limits';
import { formatCount } from '../../../common/text';
import { Button } from '../../components/Button';
import { ContextChip } from '../../components/ContextChip';
import { DetailScreen, DetailScrollView } from '../../components/DetailScreen';
import { DiscardSheet } from '../../components/DiscardSheet';
import { FormField } from '../../components/FormField';
import { PageSummary } from '../../components/PageSummary';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useLibraryActions } from '../../hooks/useLibrary';
import { useGoBack } from '../../navigation/detailNavigation';
import type { RootParamList } from '../../navigation/routes';
import { showError } from '../../stores/snackbarStore';
import { spacing } from '../../theme';
import { getLimitText } from '../../utils/errorText';
import { findLinks, hasOversizedUrl, summariseHosts } from '../../utils/links';
import { createTextSchema } from '../../utils/validation';

const PREVIEW_LINK_COUNT = 20;

const schema = z.object({
  text: z.string().superRefine((text, context) => {
    const linkCount = findLinks(text).length;
    if (hasOversizedUrl(text)) {
      context.addIssue(getLimitText(MAX_URL_LENGTH, 'characters in a link'));
    }
    if (linkCount === 0) context.addIssue('Paste at least one web link.');
    if (linkCount > MAX_TAB_COUNT) context.addIssue(getLimitText(MAX_TAB_COUNT, 'links'));
  }),
  title: createTextSchema(MAX_TITLE_LENGTH),
  note: createTextSchema(MAX_SESSION_NOTE_LENGTH),
  contextId: z.string().nullable(),
});

export function NewSessionScreen({ contextId }: RootParamList['NewSession']): ReactElement {
  const goBack = useGoBack();
  const { createTabSession } = useLibraryActions();
  const { vibrate } = useDeviceActions();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { text: '', title: '', note: '', contextId },
  });
  const pastedText = useDeferredValue(useWatch({ control, name: 'text' }));
  const previewLinks = useMemo(() => findLinks(pastedText), [pastedText]);
  const closeScreen = formState.isDirty ? () => setIsConfirmingDiscard(true) : goBack;
  useBackHandler(closeScreen);

  const saveSession = handleSubmit(async ({ text, title, ...fields }) => {
    const links = findLinks(text);
    await createTabSession({ ...fields, title: title || summariseHosts(links), links });
    vibrate();
    goBack();
  });

  return (
    <DetailScreen
      isModal
      onClose={closeScreen}
      actions={
        <Controller
          control={control}
          name="contextId"
          render={({ field }) => (
            <View style={styles.contextChip}>
              <ContextChip contextId={field.value} onChange={field.onChange} />
            </View>
          )}
        />
      }
      footer={
        <Button
          label={
            previewLinks.length > 0 ? `Save ${formatCount(previewLinks.length, 'tab')}` : 'Save'
          }
          variant="accent"
          isLoading={formState.isSubmitting}
          onPress={() => saveSession().catch(showError)}
          style={styles.saveButton}
        />
      }
    >
      <DetailScrollView title="New session">
        <View style={styles.fields}>
          <FormField
            control={control}
            name="text"
            label="Links"
            placeholder="Paste a list, or any text with links in it"
            multiline
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormField control={control} name="title" label="Title" placeholder="Optional" />
          <FormField
            control={control}
            name="note"
            label="Note"
            placeholder="What are you working on?"
          />
        </View>
        {previewLinks.length > 0 && (
          <SectionHeading>{`${formatCount(previewLinks.length, 'link')} found`}</SectionHeading>
        )}
        <View style={styles.fields}>
          {previewLinks.slice(0, PREVIEW_LINK_COUNT).map((link) => (
            <PageSummary key={link.url} page={link} />
          ))}
          {previewLinks.length > PREVIEW_LINK_COUNT && (
            <Text variant="secondary" color="textSecondary">
              and {formatCount(previewLinks.length - PREVIEW_LINK_COUNT, 'more link')}
            </Text>
          )}
        </View>
      </DetailScrollView>
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={goBack} onClose={() => setIsConfirmingDiscard(false)} />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  contextChip: { flexShrink: 1, marginRight: spacing.md },
  fields: { gap: spacing.lg, paddingTop: spacing.xs },
  saveButton: { flex: 1 },
});
