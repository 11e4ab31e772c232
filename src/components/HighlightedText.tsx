import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { createThemedStyles } from '../theme';
import { splitByRanges, type TextRange } from '../utils/highlights';

interface HighlightedTextProps {
  text: string;
  ranges: TextRange[];
}

/** Inline content for a Text, with the given ranges marked. */
export function HighlightedText({ text, ranges }: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <>
      {splitByRanges(text, ranges).map((segment, index) =>
        segment.isHighlighted ? (
          <NativeText key={index} testID="highlight" style={styles.highlight}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlight: { color: colors.textPrimary, backgroundColor: colors.highlight, borderRadius: 3 },
}));
