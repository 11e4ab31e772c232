import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../common/text';
import type { QuestionRequest } from '../../api/ask';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import type { Exchange } from '../../hooks/ask/useConversation';
import { useSourcePreview } from '../../hooks/ask/useSources';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useItemSummaries } from '../../hooks/useItems';
import { spacing } from '../../theme';
import { getErrorText } from '../../utils/errorText';
import { buildBrief, describeAuthor } from './answerText';
import { formatQuestion } from './presets';

interface PreviewSheetProps {
  request: QuestionRequest;
  /** The conversation on screen, which holds what a follow-up refers to. */
  exchanges: Exchange[];
  onClose: () => void;
}

function describePreview(request: QuestionRequest, sourceCount: number): string {
  if (sourceCount === 0) return 'Nothing in your library matches, so nothing would be sent.';
  const subject = request.previousAskId ? 'Your question, the last few exchanges' : 'Your question';
  return `${subject} and ${formatCount(sourceCount, 'passage')} go to the AI provider when you ask. Looking and copying are free.`;
}

/** Shows the passages that a question would send, word for word. */
export function PreviewSheet({ request, exchanges, onClose }: PreviewSheetProps): ReactElement {
  const { copyText } = useDeviceActions();
  const preview = useSourcePreview(request);
  const itemIds = [...new Set(preview.data?.map(({ itemId }) => itemId))];
  const { data: items } = useItemSummaries(itemIds);
  const sources = (preview.data ?? []).map((source) => {
    const item = items?.find(({ id }) => id === source.itemId);
    const date = format(source.sourceCreatedAt, 'd MMM yyyy');
    return { ...source, attribution: `${describeAuthor(source.authorRole, item)} · ${date}` };
  });

  function copyBrief(): void {
    const previousIndex = exchanges.findIndex(({ askId }) => askId === request.previousAskId);
    const earlierQuestions = exchanges
      .slice(0, previousIndex + 1)
      .map((exchange) => formatQuestion(exchange.request));
    copyText(buildBrief(formatQuestion(request), sources, earlierQuestions));
    onClose();
  }

  function renderItem(itemId: string): ReactElement {
    const passages = sources.filter((source) => source.itemId === itemId);
    return (
      <Card key={itemId} style={styles.passages}>
        <Text variant="cardTitle">{passages[0]?.title}</Text>
        {passages.map(({ attribution, text }, index) => (
          <View key={index}>
            {attribution !== passages[index - 1]?.attribution && (
              <Text variant="metadata" color="accentText" style={styles.attribution}>
                {attribution}
              </Text>
            )}
            <Text variant="preview" color="textSecondary">
              {text}
            </Text>
          </View>
        ))}
      </Card>
    );
  }

  return (
    <Sheet
      title="What is sent"
      onClose={onClose}
      footer={
        <>
          {sources.length > 0 && (
            <Button label="Copy for another AI" icon="copy-outline" onPress={copyBrief} />
          )}
          <Button label="Close" variant="text" onPress={onClose} />
        </>
      }
    >
      {preview.isPending && (
        <View style={styles.loading}>
          <Spinner label="Finding passages" />
        </View>
      )}
      {preview.isError && (
        <Banner
          isError
          icon="alert-circle-outline"
          message={getErrorText(preview.error, { unreachable: 'Needs connection' })}
          action={{ label: 'Retry', onPress: preview.refetch }}
        />
      )}
      {preview.isSuccess && (
        <Text variant="secondary" color="textSecondary">
          {describePreview(request, sources.length)}
        </Text>
      )}
      <View style={styles.items}>{itemIds.map(renderItem)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  loading: { paddingVertical: spacing.xxl },
  items: { gap: spacing.sm },
  passages: { gap: spacing.sm },
  attribution: { marginBottom: 2 },
});
