import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Turn } from '../../../common/api/types';
import { ErrorState } from '../../components/EmptyState';
import { useChatTurns } from '../../hooks/useChatTurns';
import type { PassageTarget } from '../../navigation/routes';
import { spacing } from '../../theme';
import { TurnView } from './TurnView';

const PASSAGE_MARGIN = 120;
// A passage this near the start is visible without scrolling the title away.
const FIRST_SCREEN_HEIGHT = 240;
const MIN_EARLIER_TURN_COUNT = 20;

interface TurnListProps {
  itemId: string;
  assistantName: string;
  header: ReactElement;
  /** The list opens at this turn. Give the list a new key to open it at another. */
  target: PassageTarget | undefined;
}

export function TurnList({ itemId, assistantName, header, target }: TurnListProps): ReactElement {
  const turns = useChatTurns(itemId, target?.turnId);
  const insets = useSafeAreaInsets();
  const list = useRef<FlashListRef<Turn>>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  // How far into its turn the passage starts; a turn can be many screens long.
  const [passageOffset, setPassageOffset] = useState(0);
  const targetId = target?.turnId;
  const targetIndex = turns.data?.findIndex(({ id }) => id === targetId) ?? -1;
  // Turns that are prepended during a scroll displace it, so none load while one is under way.
  const [scrolledOffset, setScrolledOffset] = useState<number | null>(null);
  const isAtTarget = scrolledOffset === passageOffset;
  const [isStartReached, setIsStartReached] = useState(false);
  const { hasPreviousPage, fetchPreviousPage } = turns;
  const needsEarlierTurns =
    hasPreviousPage && targetIndex >= 0 && targetIndex < MIN_EARLIER_TURN_COUNT;

  useEffect(() => {
    if (needsEarlierTurns || (hasPreviousPage && isStartReached && isAtTarget)) {
      void fetchPreviousPage({ cancelRefetch: false }).then(() => setIsStartReached(false));
    }
  }, [fetchPreviousPage, hasPreviousPage, isAtTarget, isStartReached, needsEarlierTurns]);

  const scrollToTarget = useEffectEvent(async () => {
    const turnOffset = list.current?.getLayout(Math.max(targetIndex, 0))?.y ?? 0;
    if (!hasPreviousPage && turnOffset + passageOffset < FIRST_SCREEN_HEIGHT) {
      list.current?.scrollToOffset({ offset: 0 });
    } else {
      await list.current?.scrollToIndex({
        index: targetIndex,
        viewOffset: passageOffset - PASSAGE_MARGIN,
      });
    }
  });

  useEffect(() => {
    if (isLoaded && targetId) void scrollToTarget().then(() => setScrolledOffset(passageOffset));
  }, [isLoaded, passageOffset, targetId]);

  if (turns.error) return <ErrorState error={turns.error} onRetry={turns.refetch} />;
  if (!turns.data || needsEarlierTurns) return <View style={styles.content}>{header}</View>;

  return (
    <FlashList
      ref={list}
      tabIndex={0}
      data={turns.data}
      keyExtractor={(turn) => turn.id}
      getItemType={(turn) => turn.role}
      renderItem={({ item: turn }) => (
        <TurnView
          turn={turn}
          assistantName={assistantName}
          highlights={target?.highlights}
          onPassageLayout={turn.id === targetId ? setPassageOffset : undefined}
        />
      )}
      ListHeaderComponent={hasPreviousPage ? null : header}
      initialScrollIndex={targetIndex > 0 ? targetIndex : undefined}
      onLoad={() => setIsLoaded(true)}
      onStartReached={() => setIsStartReached(true)}
      onStartReachedThreshold={1}
      onEndReached={() => turns.hasNextPage && turns.fetchNextPage({ cancelRefetch: false })}
      onEndReachedThreshold={2}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
});
