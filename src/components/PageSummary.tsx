import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Link } from '../../common/sync/tabs';
import { formatDisplayUrl, getDisplayHost } from '../../common/url';
import { spacing } from '../theme';
import { findHighlightRanges } from '../utils/highlights';
import { Favicon } from './Favicon';
import { HighlightedText } from './HighlightedText';
import { Text } from './Text';

interface PageSummaryProps {
  page: Link;
  highlights?: string[];
}

/** A web page's favicon, title and address, for use inside a row or a card. */
export function PageSummary({ page, highlights = [] }: PageSummaryProps): ReactElement {
  const title = page.title || getDisplayHost(page.url);
  const displayUrl = formatDisplayUrl(page.url);
  return (
    <View style={styles.summary}>
      <Favicon url={page.url} dataUrl={page.faviconDataUrl} />
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={2}>
          <HighlightedText text={title} ranges={findHighlightRanges(title, highlights)} />
        </Text>
        <Text variant="metadata" color="textTertiary" numberOfLines={1}>
          <HighlightedText text={displayUrl} ranges={findHighlightRanges(displayUrl, highlights)} />
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
