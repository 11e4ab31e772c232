import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ContextChip } from '../../components/ContextChip';
import { DetailScreen, DetailScrollView } from '../../components/DetailScreen';
import { FeatureList, type Feature } from '../../components/FeatureList';
import { Text } from '../../components/Text';
import { useExport, useUnsyncedData } from '../../hooks/useAccountData';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { spacing } from '../../theme';
import { getErrorText } from '../../utils/errorText';
import { describeUnsyncedData } from './unsyncedText';

const CONTENTS: Feature[] = [
  {
    icon: 'document-text-outline',
    title: 'A Markdown file for each item',
    description: 'Readable in any editor or notes app',
  },
  { icon: 'mic-outline', title: 'Your recordings', description: 'As WAV files' },
  {
    icon: 'code-slash-outline',
    title: 'Complete JSON',
    description: 'Every field, for moving to another tool',
  },
];

export function ExportScreen(): ReactElement {
  const [contextId, setContextId] = useState<string | null>(null);
  const { isOffline } = useSyncStatus();
  const unsyncedData = useUnsyncedData();
  const { mutate: exportArchive, isPending, error } = useExport();
  const unsyncedText = unsyncedData && describeUnsyncedData({ ...unsyncedData, purchaseCount: 0 });

  return (
    <DetailScreen
      footer={
        <Button
          label={isPending ? 'Preparing your export' : 'Export as ZIP'}
          icon="share-outline"
          isLoading={isPending}
          isDisabled={isOffline}
          onPress={() => exportArchive(contextId)}
          style={styles.exportButton}
        />
      }
    >
      <DetailScrollView title="Export">
        <Text variant="secondary" color="textSecondary">
          Take your whole library, or one context, as a ZIP file. It is free on every plan.
        </Text>
        <View style={styles.scope}>
          <ContextChip isFilter contextId={contextId} onChange={setContextId} />
        </View>
        <FeatureList features={CONTENTS} />
        <View style={styles.notices}>
          {isOffline && <Banner icon="cloud-offline-outline" message="Needs connection" />}
          {Boolean(unsyncedText) && (
            <Banner
              icon="phone-portrait-outline"
              message={`The export leaves out what is only on this device: ${unsyncedText}.`}
            />
          )}
          {error && !isOffline && (
            <Banner
              icon="alert-circle-outline"
              isError
              message={getErrorText(error, {
                default:
                  'The export did not finish. Check your connection and free storage, and try again.',
              })}
            />
          )}
        </View>
      </DetailScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  scope: { flexDirection: 'row', marginTop: spacing.sm, marginBottom: spacing.lg },
  notices: { gap: spacing.sm, marginTop: spacing.xl },
  exportButton: { flex: 1 },
});
