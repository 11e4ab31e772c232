import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

import { sanitizeWebUrl } from '../../../common/url';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { createThemedStyles } from '../../theme';

interface MarkdownLinkProps {
  url: string;
  children: ReactNode;
}

/** Only an http or https address is a link; any other is plain text. */
export function MarkdownLink({ url, children }: MarkdownLinkProps): ReactElement {
  const styles = useStyles();
  const { openUrl } = useDeviceActions();
  if (sanitizeWebUrl(url) === null) return <Text>{children}</Text>;
  return (
    <Text role="link" onPress={() => openUrl(url)} style={styles.link}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: { textDecorationLine: 'underline', textDecorationColor: colors.accentText },
}));
