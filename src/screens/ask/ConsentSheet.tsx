import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon, type IconName } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useLibraryActions } from '../../hooks/useLibrary';
import { spacing } from '../../theme';
import { getErrorText } from '../../utils/errorText';

const TERMS: { icon: IconName; title: string; description: string }[] = [
  {
    icon: 'cloud-outline',
    title: 'An AI provider writes the answers',
    description: 'It is used only when you ask or summarise.',
  },
  {
    icon: 'document-text-outline',
    title: 'What is sent',
    description:
      'Your question and the matching passages from your library, or the transcript you summarise. Never your audio.',
  },
  {
    icon: 'eye-off-outline',
    title: 'You stay in control',
    description: 'Keep any context away from AI, or turn this off in Settings.',
  },
];

interface ConsentSheetProps {
  /** Called after Decline, and after consent is stored. */
  onClose: () => void;
}

export function ConsentSheet({ onClose }: ConsentSheetProps): ReactElement {
  const actions = useLibraryActions();
  const consent = useMutation({ mutationFn: () => actions.grantAiConsent(), onSuccess: onClose });

  return (
    <Sheet
      title="Turn on AI features?"
      onClose={onClose}
      footer={
        <>
          {consent.isError && (
            <Banner
              isError
              icon="alert-circle-outline"
              message={getErrorText(consent.error, { unreachable: 'Needs connection' })}
            />
          )}
          <Button
            label="Accept"
            variant="accent"
            isLoading={consent.isPending}
            onPress={consent.mutate}
          />
          <Button
            label="Decline"
            variant="outline"
            isDisabled={consent.isPending}
            onPress={onClose}
          />
        </>
      }
    >
      <Text variant="secondary" color="textSecondary">
        Nothing leaves your account until you accept.
      </Text>
      {TERMS.map(({ icon, title, description }) => (
        <View key={title} style={styles.term}>
          <Icon name={icon} size={22} color="accentText" />
          <View style={styles.texts}>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="preview" color="textSecondary">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  term: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs },
  texts: { flex: 1, gap: 2 },
});
