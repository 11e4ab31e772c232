import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ItemType } from '../../../common/api/types';
import { formatCount } from '../../../common/text';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ContextChip } from '../../components/ContextChip';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { ListSkeleton } from '../../components/ListSkeleton';
import { PagedList } from '../../components/PagedList';
import { SearchField } from '../../components/SearchField';
import { SectionHeading } from '../../components/SectionHeading';
import { TabScreen } from '../../components/TabScreen';
import { TypeChips } from '../../components/TypeChips';
import { useContexts } from '../../hooks/useContexts';
import { useRecentSearches } from '../../hooks/useRecentSearches';
import { useSearch } from '../../hooks/useSearch';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { spacing } from '../../theme';
import { RecentSearches } from './RecentSearches';
import { SearchResultCard } from './SearchResultCard';

export function SearchScreen(): ReactElement {
  const [typedText, setTypedText] = useState('');
  const [type, setType] = useState<ItemType | null>(null);
  const [chosenContextId, setContextId] = useState<string | null>(null);
  const { data: contexts = [] } = useContexts();
  const contextId = contexts.find(({ id }) => id === chosenContextId)?.id ?? null;
  const query = typedText.trim();
  const search = useSearch(query, type, contextId);
  const { addRecentQuery } = useRecentSearches();
  const { isOffline } = useSyncStatus();
  const { rows, suggestion } = search;
  const isFiltered = type !== null || contextId !== null;

  function clearFilters(): void {
    setType(null);
    setContextId(null);
  }

  function renderWithoutResults(): ReactElement {
    if (query === '') return <RecentSearches onSelect={setTypedText} />;
    if (search.error) return <ErrorState error={search.error} onRetry={search.retry} />;
    if (search.isSearching) return <ListSkeleton />;
    return (
      <EmptyState
        icon="search-outline"
        title="No results"
        message={`Nothing ${isFiltered ? 'with these filters' : 'in your library'} matches “${query}”. Try fewer or different words.`}
      >
        {suggestion && (
          <Button
            label={`Did you mean “${suggestion}”?`}
            onPress={() => setTypedText(suggestion)}
          />
        )}
        {isFiltered && (
          <Button label="Search everything" variant="outline" onPress={clearFilters} />
        )}
      </EmptyState>
    );
  }

  return (
    <TabScreen
      title="Search"
      actions={<ContextChip isFilter contextId={contextId} onChange={setContextId} />}
    >
      <View style={styles.controls}>
        <SearchField
          label="Search your library"
          value={typedText}
          onChange={setTypedText}
          onSubmit={() => query !== '' && addRecentQuery(query)}
        />
        <TypeChips selectedType={type} onSelect={setType} />
        {search.isLocalOnly && (
          <Banner
            icon="cloud-offline-outline"
            message={
              isOffline ? 'Offline – searching this device only' : 'Searching this device only'
            }
          />
        )}
      </View>
      {query === '' || rows.length === 0 ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          automaticallyAdjustKeyboardInsets
          contentContainerStyle={[styles.content, styles.fill]}
        >
          {renderWithoutResults()}
        </ScrollView>
      ) : (
        <PagedList
          key={`${query}/${type}/${contextId}`}
          data={rows}
          keyExtractor={({ item }) => item.id}
          renderItem={({ item: row }) => (
            <SearchResultCard
              row={row}
              context={contexts.find(({ id }) => id === row.item.contextId)}
              onOpen={() => addRecentQuery(query)}
            />
          )}
          ListHeaderComponent={
            <SectionHeading style={styles.resultCount}>
              {search.hasMore ? `${rows.length}+ results` : formatCount(rows.length, 'result')}
            </SectionHeading>
          }
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={search.fetchMore}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  fill: { flexGrow: 1 },
  resultCount: { paddingTop: spacing.md },
});
