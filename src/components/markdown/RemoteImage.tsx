import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { getDisplayHost, sanitizeWebUrl } from '../../../common/url';
import { radii, spacing } from '../../theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface RemoteImageProps {
  url: string;
  alt?: string;
}

/** Loads only when tapped, because a request tells the image's host that the item was opened. */
export function RemoteImage({ url, alt }: RemoteImageProps): ReactElement {
  const [status, setStatus] = useState<'placeholder' | 'requested' | 'failed'>('placeholder');
  const label = alt || 'Image';
  const canLoad = sanitizeWebUrl(url) !== null;

  if (status === 'requested') {
    return (
      <Image
        source={{ uri: url }}
        alt={label}
        resizeMode="contain"
        onError={() => setStatus('failed')}
        style={styles.image}
      />
    );
  }
  return (
    <Card onPress={canLoad ? () => setStatus('requested') : undefined} style={styles.placeholder}>
      <Icon name="image-outline" color="textSecondary" />
      <View style={styles.texts}>
        <Text variant="secondary" numberOfLines={2}>
          {label}
        </Text>
        {canLoad && (
          <Text variant="metadata" color="textTertiary">
            {status === 'failed'
              ? 'Could not be loaded. Tap to try again.'
              : `Tap to load from ${getDisplayHost(url)}`}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', minWidth: 200, aspectRatio: 4 / 3, borderRadius: radii.code },
  placeholder: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flexShrink: 1 },
});
