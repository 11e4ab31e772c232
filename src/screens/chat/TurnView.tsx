import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Turn } from '../../../common/api/types';
import { IconButton } from '../../components/IconButton';
import { Markdown } from '../../components/markdown/Markdown';
import { Text } from '../../components/Text';
import { UserBubble } from '../../components/UserBubble';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { fonts, spacing } from '../../theme';
import { formatTimeOrDate } from '../../utils/dates';

interface TurnViewProps {
  turn: Turn;
  assistantName: string;
  highlights: string[] | undefined;
  onPassageLayout: ((offset: number) => void) | undefined;
}

export const TurnView = memo(function TurnView({
  turn,
  assistantName,
  highlights,
  onPassageLayout,
}: TurnViewProps): ReactElement {
  const { copyText } = useDeviceActions();
  const content = (
    <Markdown highlights={highlights} onPassageLayout={onPassageLayout}>
      {turn.markdown}
    </Markdown>
  );
  const copyButton = (
    <IconButton
      icon="copy-outline"
      label={turn.role === 'user' ? 'Copy your message' : `Copy ${assistantName}’s message`}
      size={16}
      color="textTertiary"
      onPress={() => copyText(turn.markdown)}
      style={turn.role === 'assistant' && styles.trailingButton}
    />
  );

  if (turn.role === 'user') {
    return (
      <View style={styles.userTurn}>
        {copyButton}
        <UserBubble>{content}</UserBubble>
      </View>
    );
  }
  return (
    <View style={styles.assistantTurn}>
      <View style={styles.byline}>
        <Text variant="secondary" style={styles.name}>
          {assistantName}
        </Text>
        <Text variant="metadata" color="textTertiary" style={styles.time}>
          {turn.createdAt && formatTimeOrDate(turn.createdAt)}
        </Text>
        {copyButton}
      </View>
      {content}
    </View>
  );
});

const styles = StyleSheet.create({
  userTurn: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
    paddingVertical: spacing.xs,
  },
  assistantTurn: { paddingBottom: spacing.lg },
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.xs,
  },
  name: { fontFamily: fonts.semibold },
  time: { flex: 1 },
  trailingButton: { alignItems: 'flex-end' },
});
