import MarkdownDisplay, { MarkdownIt } from '@ronradtke/react-native-markdown-display';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';

import { findHighlightRanges } from '../../utils/highlights';
import { HighlightedText } from '../HighlightedText';
import { createMarkdownRules } from './markdownRules';
import { useMarkdownStyles } from './markdownStyles';

// No typographer: it would rewrite quotes, dashes and "(c)" in what the user saved.
const parser = new MarkdownIt({ typographer: false, linkify: true });
parser.linkify.set({ fuzzyLink: false, fuzzyEmail: false });

interface MarkdownProps {
  children: string;
  /** Strings to mark wherever they occur. Keep the array's identity stable between renders. */
  highlights?: string[];
  /** Reports the vertical offset of the block with the most marked text. */
  onPassageLayout?: (offset: number) => void;
  /** For text that a model wrote: links are plain text, and images are left out. */
  isUntrusted?: boolean;
  /** Renders each run of plain text, in place of highlighting. Keep its identity stable. */
  renderText?: (text: string) => ReactNode;
}

export const Markdown = memo(function Markdown({
  children,
  highlights,
  onPassageLayout,
  isUntrusted = false,
  renderText,
}: MarkdownProps): ReactElement {
  const styles = useMarkdownStyles();
  const rules = useMemo(() => {
    const highlightText = (text: string): ReactNode => (
      <HighlightedText text={text} ranges={findHighlightRanges(text, highlights ?? [])} />
    );
    return createMarkdownRules({
      isUntrusted,
      highlights,
      onPassageLayout,
      renderText: renderText ?? highlightText,
      renderCode: highlightText,
    });
  }, [highlights, isUntrusted, onPassageLayout, renderText]);

  return (
    <MarkdownDisplay markdownit={parser} rules={rules} style={styles}>
      {children}
    </MarkdownDisplay>
  );
});
