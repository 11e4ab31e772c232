import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '../../../common/text';
import { Button } from '../../components/Button';
import { ContextDot } from '../../components/ContextDot';
import { ContextFormSheet } from '../../components/ContextFormSheet';
import { DetailScreen, DetailScrollView } from '../../components/DetailScreen';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import type { ContextWithItemCount } from '../../database/contexts';
import { useContextsWithItemCounts } from '../../hooks/useContexts';
import { DeleteContextSheet } from './DeleteContextSheet';

type OpenSheet = { kind: 'edit' | 'delete'; context: ContextWithItemCount } | { kind: 'create' };

function describeContext({
  itemCount,
  isExcludedFromAi,
  syncProblem,
}: ContextWithItemCount): string {
  return [
    formatCount(itemCount, 'item'),
    isExcludedFromAi && 'Kept away from AI',
    syncProblem && 'Not synced: try another name',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ContextsScreen(): ReactElement {
  const { data: contexts, error, refetch } = useContextsWithItemCounts();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <DetailScreen
      footer={
        <Button
          label="New context"
          icon="add"
          onPress={() => setOpenSheet({ kind: 'create' })}
          style={styles.newButton}
        />
      }
    >
      <DetailScrollView title="Contexts">
        <OfflineBanner />
        {error && <ErrorState error={error} onRetry={refetch} />}
        {contexts?.length === 0 && (
          <EmptyState
            icon="folder-outline"
            title="No contexts yet"
            message="A context keeps one client, project or course together. You can search it, ask about it, or keep it away from AI."
          />
        )}
        {contexts?.map((context) => (
          <ListRow
            key={context.id}
            label={context.name}
            description={describeContext(context)}
            leading={<ContextDot colour={context.colour} size={12} />}
            trailing={<Icon name="chevron-forward" size={18} color="textSecondary" />}
            onPress={() => setOpenSheet({ kind: 'edit', context })}
          />
        ))}
      </DetailScrollView>
      {openSheet?.kind === 'create' && <ContextFormSheet onClose={closeSheet} />}
      {openSheet?.kind === 'edit' && (
        <ContextFormSheet context={openSheet.context} onClose={closeSheet}>
          <Button
            label="Delete context"
            variant="destructive"
            onPress={() => setOpenSheet({ kind: 'delete', context: openSheet.context })}
          />
        </ContextFormSheet>
      )}
      {openSheet?.kind === 'delete' && (
        <DeleteContextSheet context={openSheet.context} onClose={closeSheet} />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ newButton: { flex: 1 } });
