import { useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import type { QuestionRequest } from '../../api/ask';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { UserBubble } from '../../components/UserBubble';
import type { Exchange } from '../../hooks/ask/useConversation';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme';
import { Answer } from './Answer';
import { ExchangeNotice } from './ExchangeNotice';
import { formatQuestion } from './presets';

const NEAR_BOTTOM_DISTANCE = 80;

interface ExchangeListProps {
  exchanges: Exchange[];
  onRetry: (exchange: Exchange) => void;
  /** Undefined while the composer holds text, which editing would overwrite. */
  onEdit?: (exchange: Exchange) => void;
  onPreview: (request: QuestionRequest) => void;
}

export function ExchangeList({
  exchanges,
  onRetry,
  onEdit,
  onPreview,
}: ExchangeListProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollPositionRef = useRef({ offsetY: 0, isNearBottom: true });
  const lastQuestionRef = useRef({ askId: '', offsetY: 0 });
  const lastExchange = exchanges.at(-1);
  const status = lastExchange?.status;

  useAnnouncement(status === 'streaming' ? 'Writing the answer' : null);
  useAnnouncement(status === 'answered' ? 'The answer is ready' : null);

  function trackPosition({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
    scrollPositionRef.current = {
      offsetY: contentOffset.y,
      isNearBottom: distance < NEAR_BOTTOM_DISTANCE,
    };
  }

  function scrollToLastQuestion(): void {
    scrollViewRef.current?.scrollTo({ y: lastQuestionRef.current.offsetY, animated: false });
  }

  function followAnswer(): void {
    const { offsetY, isNearBottom } = scrollPositionRef.current;
    if (!isNearBottom) return;
    if (status !== 'answered') scrollViewRef.current?.scrollToEnd({ animated: false });
    // The sources under a complete answer must not push its beginning out of view.
    else if (offsetY < lastQuestionRef.current.offsetY) scrollToLastQuestion();
  }

  function revealLastExchange({ askId }: Exchange, layoutY: number): void {
    if (askId !== lastExchange?.askId) return;
    const isNewExchange = askId !== lastQuestionRef.current.askId;
    lastQuestionRef.current = { askId, offsetY: layoutY - spacing.sm };
    if (isNewExchange) scrollToLastQuestion();
  }

  function renderResponse(exchange: Exchange): ReactElement | null {
    if (exchange.status === 'failed' || exchange.status === 'nothingFound') {
      return (
        <ExchangeNotice
          exchange={exchange}
          onRetry={() => onRetry(exchange)}
          onEdit={onEdit && (() => onEdit(exchange))}
          onPreview={() => onPreview(exchange.request)}
        />
      );
    }
    return exchange.text === '' ? null : <Answer exchange={exchange} />;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={trackPosition}
      onContentSizeChange={followAnswer}
      contentContainerStyle={styles.content}
    >
      {exchanges.map((exchange) => (
        <View
          key={exchange.askId}
          onLayout={({ nativeEvent }) => revealLastExchange(exchange, nativeEvent.layout.y)}
          style={styles.exchange}
        >
          <UserBubble>
            <Text selectable>{formatQuestion(exchange.request)}</Text>
          </UserBubble>
          {renderResponse(exchange)}
          {exchange.status === 'streaming' && (
            <View style={styles.progress}>
              <Spinner label="Writing the answer" />
              <Text variant="secondary" color="textSecondary">
                {exchange.text === '' ? 'Reading your library…' : 'Writing…'}
              </Text>
            </View>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  exchange: { gap: spacing.lg },
  progress: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
