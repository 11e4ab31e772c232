import type { ReactElement } from 'react';

import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { findHighlightRanges } from '../utils/highlights';
import { HighlightedText } from './HighlightedText';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface EditableTextProps {
  text: string;
  highlights: string[];
  placeholder: string;
  editHint: string;
  onEdit: () => void;
}

/** A short text in an inset box, which opens its editor when tapped. */
export function EditableText({
  text,
  highlights,
  placeholder,
  editHint,
  onEdit,
}: EditableTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable accessibilityHint={editHint} onPress={onEdit} style={styles.box}>
      <Text color={text ? 'textPrimary' : 'textTertiary'} style={styles.text}>
        {text ? (
          <HighlightedText text={text} ranges={findHighlightRanges(text, highlights)} />
        ) : (
          placeholder
        )}
      </Text>
      <Icon name="pencil-outline" size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  text: { flex: 1, fontSize: 15, lineHeight: 22 },
}));
