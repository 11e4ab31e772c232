import type { ASTNode, RenderRules } from '@ronradtke/react-native-markdown-display';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Text, View, type TextStyle } from 'react-native';

import { findHighlightRanges } from '../../utils/highlights';
import { CodeBlock } from './CodeBlock';
import { MarkdownLink } from './MarkdownLink';
import { getNodeText } from './nodeText';
import { RemoteImage } from './RemoteImage';
import { tableRules } from './tableRules';

interface RuleOptions {
  isUntrusted: boolean;
  highlights?: string[];
  onPassageLayout?: (offset: number) => void;
  renderText: (text: string) => ReactNode;
  renderCode: (code: string) => ReactNode;
}

/** Returns the index of the block with the most marked text. */
function findPassageIndex(blocks: ASTNode[], highlights: string[]): number {
  const markedLengths = blocks.map((block) =>
    findHighlightRanges(getNodeText(block), highlights).reduce(
      (length, [start, end]) => length + end - start,
      0,
    ),
  );
  return markedLengths.indexOf(Math.max(...markedLengths));
}

export function createMarkdownRules({
  isUntrusted,
  highlights = [],
  onPassageLayout,
  renderText,
  renderCode,
}: RuleOptions): RenderRules {
  const renderCodeBlock = (node: ASTNode): ReactElement => (
    <CodeBlock
      key={node.key}
      code={node.content.replace(/\n$/, '')}
      language={
        String(node.sourceInfo ?? '')
          .trim()
          .split(/\s+/)[0] ?? ''
      }
      renderCode={renderCode}
    />
  );
  const renderUnwrapped = (node: ASTNode, children: ReactNode[]): ReactElement => (
    <Fragment key={node.key}>{children}</Fragment>
  );

  return {
    // The default root has a new key on every render, which remounts it for each streamed token.
    body: (node, children, _parents, styles) => {
      const passageIndex = onPassageLayout ? findPassageIndex(node.children, highlights) : -1;
      return (
        <View style={styles._VIEW_SAFE_body}>
          {children.map((block, index) =>
            index === passageIndex ? (
              <View
                key="passage"
                onLayout={(event) => onPassageLayout?.(event.nativeEvent.layout.y)}
              >
                {block}
              </View>
            ) : (
              block
            ),
          )}
        </View>
      );
    },
    text: (node, _children, _parents, _styles, inheritedStyle) => (
      <Text key={node.key} style={inheritedStyle as TextStyle}>
        {renderText(node.content)}
      </Text>
    ),
    code_inline: (node, _children, _parents, styles, inheritedStyle) => (
      <Text key={node.key} style={[inheritedStyle as TextStyle, styles.code_inline]}>
        {renderCode(node.content)}
      </Text>
    ),
    textgroup: (node, children, _parents, styles) => (
      <Text key={node.key} selectable style={styles.textgroup}>
        {children}
      </Text>
    ),
    fence: renderCodeBlock,
    code_block: renderCodeBlock,
    link: (node, children) =>
      isUntrusted ? (
        renderUnwrapped(node, children)
      ) : (
        <MarkdownLink key={node.key} url={node.attributes.href ?? ''}>
          {children}
        </MarkdownLink>
      ),
    // A linked image: a tap loads the image, and does not follow the link.
    blocklink: renderUnwrapped,
    image: (node) =>
      isUntrusted ? null : (
        <RemoteImage key={node.key} url={node.attributes.src ?? ''} alt={node.attributes.alt} />
      ),
    ...tableRules,
  };
}
