import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useRecentSearches } from '../../hooks/useRecentSearches';

export function RecentSearches({ onSelect }: { onSelect: (query: string) => void }): ReactElement {
  const { recentQueries, clearRecentQueries } = useRecentSearches();

  if (recentQueries.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title="Find anything you saved"
        message="Search chats, tabs, bookmarks, notes and what you said in recordings. Put a phrase in quotes to match it exactly."
      />
    );
  }
  return (
    <View>
      <View style={styles.header}>
        <SectionHeading>Recent</SectionHeading>
        <Chip
          label="Clear"
          accessibilityLabel="Clear recent searches"
          onPress={clearRecentQueries}
        />
      </View>
      {recentQueries.map((query) => (
        <ListRow
          key={query}
          label={query}
          leading={<Icon name="time-outline" size={18} color="textTertiary" />}
          onPress={() => onSelect(query)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
