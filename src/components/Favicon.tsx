import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { getHostTint } from '../../common/colors';
import { getDisplayHost } from '../../common/url';
import { useTheme } from '../theme';
import { Text } from './Text';
import { Tile } from './Tile';

interface FaviconProps {
  url: string;
  /** Stored image bytes. A favicon is never fetched: that would tell the site what was saved. */
  dataUrl?: string | null;
}

export function Favicon({ url, dataUrl }: FaviconProps): ReactElement {
  const { colors } = useTheme();
  const host = getDisplayHost(url);
  const tint = colors.itemType[getHostTint(host)];

  return (
    <Tile tint={tint}>
      {dataUrl?.startsWith('data:image/') ? (
        <Image source={{ uri: dataUrl }} style={styles.image} />
      ) : (
        <Text variant="cardTitle" allowFontScaling={false} style={{ color: tint }}>
          {host.charAt(0).toUpperCase()}
        </Text>
      )}
    </Tile>
  );
}

const styles = StyleSheet.create({ image: { width: 18, height: 18, borderRadius: 3 } });
