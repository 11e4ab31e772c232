import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { sanitizeWebUrl } from '../../../common/url';
import { useDeviceActions } from '../../hooks/useDeviceActions';

interface MarkdownLinkProps {
  url: string;
  children: ReactNode;
}

/** Only an http or https address is a link; any other is plain text. */
export function MarkdownLink({ url, children }: MarkdownLinkProps): ReactElement {
  const { openUrl } = useDeviceActions();
  if (sanitizeWebUrl(url) === null) return <Text>{children}</Text>;
  return (
    <Text role="link" onPress={() => openUrl(url)} style={styles.link}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
