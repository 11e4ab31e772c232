import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailScreen, DetailScrollView } from '../../components/DetailScreen';
import { FeatureList, type Feature } from '../../components/FeatureList';
import { SectionHeading } from '../../components/SectionHeading';
import { Text } from '../../components/Text';
import { Wordmark } from '../../components/Wordmark';
import { config } from '../../config';
import { spacing } from '../../theme';

const PRIVACY_SUMMARY: Feature[] = [
  {
    icon: 'lock-closed-outline',
    title: 'No ads, no sale of data',
    description:
      'Your library is stored on your devices and in your account. Carrel has no trackers.',
  },
  {
    icon: 'sparkles-outline',
    title: 'AI only with your consent',
    description:
      'When you ask or summarise, the AI provider gets your question and the matching text, and nothing from a context that you keep away from AI.',
  },
  {
    icon: 'mic-outline',
    title: 'Speech is recognised on this device',
    description: 'Recordings sync to your account, and never go to a speech or AI service.',
  },
  {
    icon: 'eye-off-outline',
    title: 'Sites do not learn what you saved',
    description: 'Carrel loads no icon or picture from a saved page unless you tap it.',
  },
  {
    icon: 'download-outline',
    title: 'Yours to take or delete',
    description: 'Export everything for free, or delete your account and all that it holds.',
  },
];

export function AboutScreen(): ReactElement {
  return (
    <DetailScreen>
      <DetailScrollView>
        <View style={styles.identity}>
          <Wordmark fontSize={44} />
          <Text variant="secondary" color="textSecondary">
            Version {config.version}
          </Text>
        </View>
        <SectionHeading style={styles.heading}>Privacy</SectionHeading>
        <FeatureList features={PRIVACY_SUMMARY} />
      </DetailScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: spacing.lg },
  heading: { paddingBottom: spacing.lg },
});
