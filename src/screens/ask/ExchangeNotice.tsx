import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '../../../common/api/errors';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Exchange } from '../../hooks/ask/useConversation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRootNavigation } from '../../navigation/detailNavigation';
import { spacing } from '../../theme';
import { getErrorText } from '../../utils/errorText';

interface Notice {
  icon: IconName;
  title: string;
  message: string;
  actions: ('getCredits' | 'retry' | 'edit' | 'copy')[];
}

const NOTHING_FOUND: Notice = {
  icon: 'search-outline',
  title: 'Nothing relevant found',
  message: 'Try other words, or answer from more of your library. No credit was used.',
  actions: ['edit'],
};

const NEEDS_CONNECTION: Notice = {
  icon: 'cloud-offline-outline',
  title: 'Needs connection',
  message: 'Reconnect and try again. A question is never charged twice.',
  actions: ['retry'],
};

const NOTICES_BY_CODE: Record<string, Notice> = {
  unreachable: NEEDS_CONNECTION,
  timeout: NEEDS_CONNECTION,
  answer_in_progress: {
    icon: 'time-outline',
    title: 'Still being written',
    message: 'The answer will appear here as soon as it is ready.',
    actions: ['retry'],
  },
  no_credits: {
    icon: 'flash-outline',
    title: 'No credits left',
    message: 'Get more to ask this, or copy the matching passages for another AI for free.',
    actions: ['getCredits', 'retry', 'copy'],
  },
  model_not_configured: {
    icon: 'construct-outline',
    title: 'No AI provider is set up',
    message: 'This server cannot write answers yet. You can still take the passages to another AI.',
    actions: ['copy'],
  },
  not_found: {
    icon: 'trash-outline',
    title: 'This can no longer be asked',
    message: 'Something that it refers to was deleted or is not synced. Start a new question.',
    actions: [],
  },
};

function getNotice({ status, error }: Exchange): Notice {
  if (status === 'nothingFound') return NOTHING_FOUND;
  const notice = error instanceof ApiError ? NOTICES_BY_CODE[error.code] : undefined;
  return (
    notice ?? {
      icon: 'alert-circle-outline',
      title: 'No answer this time',
      message: getErrorText(error),
      actions: ['retry', 'copy'],
    }
  );
}

interface ExchangeNoticeProps {
  exchange: Exchange;
  onRetry: () => void;
  onEdit?: () => void;
  onPreview: () => void;
}

/** Says why a question has no answer, and what to do next. */
export function ExchangeNotice({
  exchange,
  onRetry,
  onEdit,
  onPreview,
}: ExchangeNoticeProps): ReactElement {
  const navigation = useRootNavigation();
  const { icon, title, message, actions } = getNotice(exchange);
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <View role="alert" style={styles.row}>
        <Icon name={icon} color="textSecondary" />
        <View style={styles.texts}>
          <Text variant="cardTitle">{title}</Text>
          <Text variant="preview" color="textSecondary">
            {message}
          </Text>
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.includes('getCredits') && (
            <Chip
              isPrimary
              label="Get credits"
              onPress={() => navigation.navigate('Paywall', { reason: 'credits' })}
            />
          )}
          {actions.includes('retry') && (
            <Chip
              isPrimary={actions[0] === 'retry'}
              icon="refresh"
              label="Retry"
              onPress={onRetry}
            />
          )}
          {actions.includes('edit') && onEdit && (
            <Chip icon="pencil-outline" label="Edit question" onPress={onEdit} />
          )}
          {actions.includes('copy') && <Chip label="Use another AI" onPress={onPreview} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
