import { createThemedStyles, fonts, spacing, typography } from '../../theme';

const createHeadingStyle = (fontSize: number) => ({
  fontFamily: fonts.semibold,
  fontSize,
  lineHeight: Math.round(fontSize * 1.35),
  marginTop: spacing.xs,
});

export const useMarkdownStyles = createThemedStyles((colors) => {
  const cell = {
    ...typography.secondary,
    padding: 10,
    borderRightWidth: 1,
    borderColor: colors.border,
  };
  const listMarker = { minWidth: 18, marginLeft: 0, marginRight: 6, color: colors.textSecondary };
  return {
    body: { ...typography.reading, color: colors.textPrimary, gap: spacing.md },
    paragraph: { marginTop: 0, marginBottom: 0 },
    textgroup: { maxWidth: '100%' },
    heading1: createHeadingStyle(22),
    heading2: createHeadingStyle(19),
    heading3: createHeadingStyle(17),
    heading4: createHeadingStyle(16),
    heading5: createHeadingStyle(16),
    heading6: createHeadingStyle(16),
    strong: { fontFamily: fonts.semibold, fontWeight: 'normal' },
    link: { textDecorationLine: undefined },
    hr: { backgroundColor: colors.border },
    blockquote: {
      gap: spacing.sm,
      marginLeft: 0,
      paddingHorizontal: spacing.md,
      borderLeftWidth: 3,
      borderColor: colors.controlBorder,
      backgroundColor: 'transparent',
      color: colors.textSecondary,
    },
    bullet_list: { gap: spacing.xs },
    ordered_list: { gap: spacing.xs },
    bullet_list_icon: { ...listMarker, textAlign: 'center', fontFamily: fonts.bold },
    ordered_list_icon: listMarker,
    bullet_list_content: { gap: spacing.xs, flexBasis: 'auto' },
    ordered_list_content: { gap: spacing.xs, flexBasis: 'auto' },
    code_inline: {
      fontFamily: fonts.monospace,
      fontSize: 14,
      padding: 0,
      borderWidth: 0,
      backgroundColor: colors.inset,
    },
    table: {
      flexGrow: 1,
      borderWidth: 0,
      borderTopWidth: 1,
      borderLeftWidth: 1,
      borderRadius: 0,
      borderColor: colors.border,
    },
    tr: { borderColor: colors.border },
    th: { ...cell, fontFamily: fonts.semibold },
    td: { ...cell, fontFamily: fonts.light },
  };
});
