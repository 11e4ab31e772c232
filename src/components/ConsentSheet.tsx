import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useLibraryActions } from '../hooks/useLibrary';
import { getErrorText } from '../utils/errorText';
import { Banner } from './Banner';
import { Button } from './Button';
import { FeatureList, type Feature } from './FeatureList';
import { Sheet } from './Sheet';
import { Text } from './Text';

const TERMS: Feature[] = [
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
      <FeatureList features={TERMS} />
    </Sheet>
  );
}
