import type { ASTNode, RenderRules } from '@ronradtke/react-native-markdown-display';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Text, View, type TextStyle } from 'react-native';

import { CodeBlock } from './CodeBlock';
import { MarkdownLink } from './MarkdownLink';
import { RemoteImage } from './RemoteImage';
import { tableRules } from './tableRules';

interface RuleOptions {
  isUntrusted: boolean;
  renderText: (text: string) => ReactNode;
  renderCode: (code: string) => ReactNode;
}

export function createMarkdownRules({
  isUntrusted,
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
    body: (_node, children, _parents, styles) => (
      <View style={styles._VIEW_SAFE_body}>{children}</View>
    ),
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
