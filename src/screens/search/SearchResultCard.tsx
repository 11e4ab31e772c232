import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import type { Context } from '../../../common/api/types';
import { CHAT_SITE_NAMES } from '../../../common/chatSites';
import { HighlightedText } from '../../components/HighlightedText';
import { ItemCard } from '../../components/ItemCard';
import type { ItemSummary } from '../../database/types';
import type { SearchRow } from '../../hooks/useSearch';
import { useOpenDetail, useSelectedItemId } from '../../navigation/detailNavigation';
import { spacing } from '../../theme';
import { formatTimeOrDate } from '../../utils/dates';
import { describeItem, ITEM_TYPE_NAMES } from '../../utils/itemText';
import { getMatchedStrings } from '../../utils/searchResults';

interface SearchResultCardProps {
  row: SearchRow;
  context: Context | undefined;
  onOpen: () => void;
}

function describeResult(item: ItemSummary): string {
  const typeName = ITEM_TYPE_NAMES[item.type];
  if (item.type === 'note') return typeName;
  return `${typeName} · ${item.type === 'chat' ? CHAT_SITE_NAMES[item.site] : describeItem(item)}`;
}

export function SearchResultCard({
  row: { item, result },
  context,
  onOpen,
}: SearchResultCardProps): ReactElement {
  const openDetail = useOpenDetail();
  const isOpenInPane = useSelectedItemId() === item.id;
  const snippet = <HighlightedText text={result.snippet} ranges={result.highlights} />;
  const isTitleMatch = result.snippet === result.title;

  function openResult(): void {
    const passage = { turnId: result.turnId, highlights: getMatchedStrings(result) };
    Keyboard.dismiss();
    onOpen();
    openDetail({ name: 'Item', params: { itemId: item.id, passage } });
  }

  return (
    <ItemCard
      item={item}
      context={context}
      title={isTitleMatch ? snippet : undefined}
      preview={isTitleMatch ? undefined : snippet}
      description={describeResult(item)}
      timeLabel={formatTimeOrDate(item.listedAt)}
      isSelected={isOpenInPane}
      onPress={openResult}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.sm } });
