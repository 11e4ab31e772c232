import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';

import { Text } from '../../components/Text';
import { useLiveTranscript } from '../../hooks/voice/useRecorder';
import type { RecordingSession } from '../../services/recording/recordingSession';
import { fonts, spacing } from '../../theme';

interface LiveTranscriptProps {
  session: RecordingSession;
  /** Shown until the first word. */
  placeholder: string | null;
  /** Notices, which stay in view after the latest words. */
  children: ReactNode;
}

const FOLLOW_DISTANCE = 80;
/** Laying out two hours of text again for every word would be slow. */
const MAX_VISIBLE_LENGTH = 3_000;

function getTail(text: string): string {
  if (text.length <= MAX_VISIBLE_LENGTH) return text;
  return `…${text.slice(-MAX_VISIBLE_LENGTH).replace(/^\S{0,20}/, '')}`;
}

export function LiveTranscript({
  session,
  placeholder,
  children,
}: LiveTranscriptProps): ReactElement {
  const { confirmedText, pendingText } = useLiveTranscript(session);
  const hasText = confirmedText + pendingText !== '';
  const scrollViewRef = useRef<ScrollView>(null);
  const isNearEndRef = useRef(true);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
    isNearEndRef.current = distance < FOLLOW_DISTANCE;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      scrollEventThrottle={100}
      onScroll={(event) => handleScroll(event.nativeEvent)}
      onContentSizeChange={() => {
        if (isNearEndRef.current) scrollViewRef.current?.scrollToEnd({ animated: false });
      }}
      contentContainerStyle={styles.content}
    >
      {hasText && (
        <Text style={styles.transcript}>
          {getTail(confirmedText)}
          <Text color="textTertiary" style={styles.transcript}>
            {getTail(pendingText)}
          </Text>
        </Text>
      )}
      {!hasText && placeholder && (
        <Text variant="reading" color="textTertiary" isCentered style={styles.placeholder}>
          {placeholder}
        </Text>
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.lg },
  transcript: { fontFamily: fonts.light, fontSize: 20, lineHeight: 30 },
  placeholder: { maxWidth: 300, alignSelf: 'center' },
});
