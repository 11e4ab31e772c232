import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface Feature {
  icon: IconName;
  title: string;
  description: string;
}

export function FeatureList({ features }: { features: Feature[] }): ReactElement {
  return (
    <View style={styles.list}>
      {features.map(({ icon, title, description }) => (
        <View key={title} style={styles.feature}>
          <Icon name={icon} size={22} color="accentText" />
          <View style={styles.texts}>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="preview" color="textSecondary">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.lg },
  feature: { flexDirection: 'row', gap: 14 },
  texts: { flex: 1, gap: 2 },
});
