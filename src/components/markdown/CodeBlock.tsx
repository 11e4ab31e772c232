import { Highlight, type PrismTheme } from 'prism-react-renderer';
import { Fragment, useMemo, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, ScrollView, View } from 'react-native';

import type { Colors } from '../../../common/colors';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

// Each token is a text node, which makes colouring longer code slow to lay out.
const MAX_COLOURED_LENGTH = 8_000;

interface CodeBlockProps {
  code: string;
  language: string;
  renderCode: (code: string) => ReactNode;
}

function createPrismTheme(colors: Colors): PrismTheme {
  return {
    plain: { color: colors.textPrimary },
    styles: [
      { types: ['keyword', 'tag', 'important'], style: { color: colors.accentText } },
      { types: ['number', 'boolean', 'constant'], style: { color: colors.itemType.session } },
      { types: ['string', 'attr-value', 'regex'], style: { color: colors.itemType.bookmark } },
      { types: ['comment'], style: { color: colors.textTertiary } },
    ],
  };
}

export function CodeBlock({ code, language, renderCode }: CodeBlockProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { copyText } = useDeviceActions();
  const prismTheme = useMemo(() => createPrismTheme(colors), [colors]);
  const grammar = code.length > MAX_COLOURED_LENGTH ? 'text' : language;

  return (
    <View style={styles.block}>
      <View style={styles.header}>
        <Text variant="metadata" color="textSecondary" numberOfLines={1} style={styles.language}>
          {language || 'code'}
        </Text>
        <Touchable aria-label="Copy code" onPress={() => copyText(code)} style={styles.copyButton}>
          <Icon name="copy-outline" size={14} color="textSecondary" />
          <Text variant="metadata" color="textSecondary">
            Copy
          </Text>
        </Touchable>
      </View>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.code}>
        <Highlight code={code} language={grammar} theme={prismTheme}>
          {({ tokens: lines, getTokenProps }) => (
            <Text variant="code" selectable>
              {lines.map((tokens, lineIndex) => (
                <Fragment key={lineIndex}>
                  {lineIndex > 0 && '\n'}
                  {tokens.map((token, tokenIndex) => (
                    <NativeText
                      key={tokenIndex}
                      style={{ color: getTokenProps({ token }).style?.color }}
                    >
                      {token.empty ? '' : renderCode(token.content)}
                    </NativeText>
                  ))}
                </Fragment>
              ))}
            </Text>
          )}
        </Highlight>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: { borderRadius: radii.code, backgroundColor: colors.inset, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  language: { flexShrink: 1 },
  copyButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
  },
  code: { padding: spacing.md },
}));
