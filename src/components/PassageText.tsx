import { use, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import type { PassageTarget } from '../navigation/routes';
import { findHighlightRanges } from '../utils/highlights';
import { ScrollToViewContext } from './DetailScreen';
import { HighlightedText } from './HighlightedText';
import { Text } from './Text';

const MAX_LEAD_LENGTH = 300;

interface PassageTextProps {
  text: string;
  passage?: PassageTarget;
  isSelectable?: boolean;
}

/** Returns where the line, or in a long line the sentence or word, at offset starts. */
function findBlockStart(text: string, offset: number): number {
  const lineStart = text.lastIndexOf('\n', offset) + 1;
  if (offset - lineStart <= MAX_LEAD_LENGTH) return lineStart;
  const sentenceStart = text.lastIndexOf('. ', offset) + 2;
  return offset - sentenceStart <= MAX_LEAD_LENGTH
    ? sentenceStart
    : text.lastIndexOf(' ', offset) + 1;
}

/** Plain reading text in a DetailScrollView, with the passage marked and scrolled into view. */
export function PassageText({ text, passage, isSelectable }: PassageTextProps): ReactElement {
  const scrollToView = use(ScrollToViewContext);
  const passageView = useRef<View>(null);
  const hasScrolled = useRef(false);
  const highlights = passage?.highlights ?? [];
  // The longest match is the most likely to be the passage that was found or cited.
  const [longestRange] = findHighlightRanges(text, highlights).sort(
    (first, second) => second[1] - second[0] - (first[1] - first[0]),
  );
  // Only a view can be measured, so the text is split where the passage starts.
  const splitOffset = longestRange ? findBlockStart(text, longestRange[0]) : 0;

  function scrollToPassage(): void {
    if (!longestRange || hasScrolled.current || !passageView.current) return;
    hasScrolled.current = true;
    scrollToView(passageView.current);
  }

  const renderBlock = (block: string): ReactElement => (
    <Text variant="reading" selectable={isSelectable}>
      <HighlightedText text={block} ranges={findHighlightRanges(block, highlights)} />
    </Text>
  );

  return (
    <>
      {splitOffset > 0 && renderBlock(text.slice(0, splitOffset).replace(/\n$/, '') + ' ')}
      <View ref={passageView} onLayout={scrollToPassage}>
        {renderBlock(text.slice(splitOffset))}
      </View>
    </>
  );
}
