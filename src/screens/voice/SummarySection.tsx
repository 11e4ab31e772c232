import { use, useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { hasErrorCode } from '../../../common/api/errors';
import { Banner } from '../../components/Banner';
import { ScrollToViewContext } from '../../components/DetailScreen';
import { Markdown } from '../../components/markdown/Markdown';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Summariser } from '../../hooks/useSummarise';
import { useRootNavigation } from '../../navigation/detailNavigation';
import type { PassageTarget } from '../../navigation/routes';
import { createThemedStyles, radii, spacing } from '../../theme';
import { getErrorText } from '../../utils/errorText';

interface SummarySectionProps {
  storedSummary: string | null;
  summariser: Summariser;
  passage?: PassageTarget;
}

const ERROR_TEXT = {
  unreachable: 'Needs connection',
  no_credits: 'No credits left. A summary takes 1 credit.',
  model_not_configured: 'This server has no AI provider set up.',
  not_found: 'This note has to sync before it can be summarised.',
  default: 'No summary this time, and no credit was used. Please try again.',
};

export function SummarySection({
  storedSummary,
  summariser: { text, isStreaming, error },
  passage,
}: SummarySectionProps): ReactElement | null {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const summary = isStreaming ? text : (storedSummary ?? text);
  const creditsAction = {
    label: 'Get credits',
    onPress: () => navigation.navigate('Paywall', { reason: 'credits' }),
  };

  useAnnouncement(isStreaming ? 'Writing the summary' : null);
  useAnnouncement(!isStreaming && text !== '' ? 'The summary is ready' : null);

  const scrollToView = use(ScrollToViewContext);
  const contentRef = useRef<View>(null);
  // Summarise can be pressed far down a long transcript.
  useEffect(() => {
    if (isStreaming && contentRef.current) scrollToView(contentRef.current);
  }, [isStreaming, scrollToView]);

  if (summary === '' && !isStreaming && !error) return null;
  return (
    <>
      <SectionHeading>Summary</SectionHeading>
      <View ref={contentRef} style={styles.content}>
        {error && (
          <Banner
            icon="alert-circle-outline"
            isError
            message={getErrorText(error, ERROR_TEXT)}
            action={hasErrorCode(error, 'no_credits') ? creditsAction : undefined}
          />
        )}
        {(summary !== '' || isStreaming) && (
          <View aria-busy={isStreaming} style={styles.summary}>
            {summary === '' ? (
              <Text variant="reading" color="textSecondary">
                Reading the transcript…
              </Text>
            ) : (
              <Markdown isUntrusted highlights={passage?.highlights}>
                {summary}
              </Markdown>
            )}
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { gap: spacing.sm },
  summary: {
    padding: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
    borderTopRightRadius: radii.code,
    borderBottomRightRadius: radii.code,
    backgroundColor: colors.inset,
  },
}));
