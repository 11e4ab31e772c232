import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Context } from '../../common/api/types';
import type { ItemSummary } from '../database/types';
import { spacing } from '../theme';
import { describeItem, getItemTitle } from '../utils/itemText';
import { Card } from './Card';
import { ContextDot } from './ContextDot';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TypeTile } from './Tile';
import type { TouchableProps } from './Touchable';

interface ItemCardProps extends Omit<TouchableProps, 'children'> {
  item: ItemSummary;
  context: Context | undefined;
  /** The time or date at the end of the title. */
  timeLabel: string;
  isSelected?: boolean;
  /** These replace the item's tile, title, preview and first fact. */
  leading?: ReactNode;
  title?: ReactNode;
  preview?: ReactNode;
  description?: string;
}

function getSyncLabel(item: ItemSummary): { icon: IconName; text: string } | null {
  if (item.syncProblem?.kind === 'overLimit') {
    return { icon: 'cloud-offline-outline', text: 'Not synced – upgrade' };
  }
  if (item.syncProblem) return { icon: 'alert-circle-outline', text: 'Not synced' };
  if (item.syncState === 'conflict') return { icon: 'git-compare-outline', text: 'Conflict copy' };
  return null;
}

export function ItemCard({
  item,
  context,
  timeLabel,
  leading = <TypeTile type={item.type} />,
  title = getItemTitle(item),
  preview = item.preview,
  description = describeItem(item),
  style,
  ...cardProps
}: ItemCardProps): ReactElement {
  const syncLabel = getSyncLabel(item);
  return (
    <Card {...cardProps} style={[styles.card, style]}>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="cardTitle" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          <Text variant="metadata" color="textTertiary" style={styles.time}>
            {timeLabel}
          </Text>
        </View>
        {preview !== '' && preview !== title && (
          <Text variant="preview" color="textSecondary" numberOfLines={2}>
            {preview}
          </Text>
        )}
        <View style={styles.facts}>
          <Text variant="metadata" color="textTertiary" numberOfLines={1} style={styles.factText}>
            {description}
          </Text>
          {context && (
            <View style={styles.fact}>
              <ContextDot colour={context.colour} />
              <Text
                variant="metadata"
                color="textTertiary"
                numberOfLines={1}
                style={styles.factText}
              >
                {context.name}
              </Text>
            </View>
          )}
          {syncLabel ? (
            <View style={styles.fact}>
              <Icon name={syncLabel.icon} size={13} color="accentText" />
              <Text variant="metadata" color="accentText">
                {syncLabel.text}
              </Text>
            </View>
          ) : (
            item.syncState === 'local' && (
              <View role="img" aria-label="Waiting to sync">
                <Icon name="cloud-upload-outline" size={13} color="textTertiary" />
              </View>
            )
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  time: { paddingTop: 2 },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  fact: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  factText: { flexShrink: 1 },
});
