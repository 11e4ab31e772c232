import { Fragment, useCallback, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Markdown } from '../../components/markdown/Markdown';
import { SectionHeading } from '../../components/SectionHeading';
import { Touchable } from '../../components/Touchable';
import type { CitedSource } from '../../database/conversations';
import type { Exchange } from '../../hooks/ask/useConversation';
import { useCitedSources } from '../../hooks/ask/useSources';
import { useOpenDetail } from '../../navigation/detailNavigation';
import { showSnackbar } from '../../stores/snackbarStore';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { getQuotationHighlights } from '../../utils/highlights';
import { AnswerActions } from './AnswerActions';
import { describeAuthor, formatQuotation, splitAtCitationMarks } from './answerText';
import { CitationBadge } from './CitationBadge';
import { SourceCard } from './SourceCard';

const SOURCE_DELETED = 'Source deleted';
// Forbids a line break, so that a badge does not wrap without the word before it.
const WORD_JOINER = '\u2060';

interface AnswerProps {
  exchange: Exchange;
}

/** An answer's text. Its actions and sources follow once it is complete. */
export function Answer({ exchange }: AnswerProps): ReactElement {
  const openDetail = useOpenDetail();
  const { data: sources } = useCitedSources(exchange.citations);

  const openSource = useCallback(
    ({ citation, item }: CitedSource): void => {
      if (!item) return showSnackbar(SOURCE_DELETED);
      const highlights = getQuotationHighlights(citation.snippet);
      const passage = { turnId: citation.turnId, highlights };
      openDetail({ name: 'Item', params: { itemId: item.id, passage } });
    },
    [openDetail],
  );

  const renderText = useCallback(
    (text: string): ReactNode =>
      splitAtCitationMarks(text).map((part, index) => {
        if (typeof part === 'string') return part;
        const source = sources?.find(({ citation }) => citation.citationNumber === part);
        return (
          <Fragment key={index}>
            {WORD_JOINER}
            <Touchable
              aria-label={`Source ${part}`}
              hitSlop={spacing.md}
              onPress={source && (() => openSource(source))}
              style={styles.mark}
            >
              <CitationBadge citationNumber={part} />
            </Touchable>
          </Fragment>
        );
      }),
    [openSource, sources],
  );

  function renderSource(source: CitedSource): ReactElement {
    const { citation, item, turnCreatedAt } = source;
    const { citationNumber, authorRole, snippet } = citation;
    if (!item) {
      return (
        <SourceCard key={citationNumber} citationNumber={citationNumber} title={SOURCE_DELETED} />
      );
    }
    return (
      <SourceCard
        key={citationNumber}
        citationNumber={citationNumber}
        title={item.title}
        attribution={`${describeAuthor(authorRole, item)} · ${formatDate(turnCreatedAt ?? item.listedAt)}`}
        text={snippet && formatQuotation(snippet)}
        onPress={() => openSource(source)}
      />
    );
  }

  return (
    <View>
      <Markdown isUntrusted renderText={renderText}>
        {exchange.text}
      </Markdown>
      {exchange.status === 'answered' && <AnswerActions exchange={exchange} />}
      {sources !== undefined && sources.length > 0 && (
        <>
          <SectionHeading>Sources</SectionHeading>
          <View style={styles.sources}>{sources.map(renderSource)}</View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { paddingLeft: spacing.xs },
  sources: { gap: spacing.sm },
});
