import { QueryClientProvider, useMutation, useQuery } from '@tanstack/react-query';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '../../src/components/Banner';
import { Button } from '../../src/components/Button';
import { Chip } from '../../src/components/Chip';
import { Icon } from '../../src/components/Icon';
import { SectionHeading } from '../../src/components/SectionHeading';
import { SwitchRow } from '../../src/components/SwitchRow';
import { Text } from '../../src/components/Text';
import { TextField } from '../../src/components/TextField';
import { Touchable } from '../../src/components/Touchable';
import { createQueryClient } from '../../src/hooks/queryClient';
import type { Services } from '../../src/services';
import { saveCredentials } from '../../src/services/credentials';
import { radii, spacing, ThemeContext, themes } from '../../src/theme';
import { getErrorText } from '../../src/utils/errorText';
import { BILLING_RESULTS } from '../billing.fake';
import { SHARE_LINK, useDevControls } from '../controls';
import { createDevApi } from '../devApi';
import { VoiceControls } from '../voice/VoiceControls';
import { Mailbox } from './Mailbox';
import { PanelChoice } from './PanelChoice';

const queryClient = createQueryClient();
const setControls = useDevControls.setState;

interface DevPanelProps {
  services: Services;
  /** Mounts the app again, so that it reads the stored credentials. */
  onRelaunch: () => void;
}

export function DevPanel(props: DevPanelProps): ReactElement | null {
  if (useDevControls((controls) => controls.isPanelHidden)) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeContext value={themes.light}>
        <PanelContent {...props} />
      </ThemeContext>
    </QueryClientProvider>
  );
}

function PanelContent({ services, onRelaunch }: DevPanelProps): ReactElement {
  const controls = useDevControls();
  const devApi = useMemo(() => createDevApi(services.apiUrl), [services]);
  const { data: isSignedOut } = useQuery({
    queryKey: ['isSignedOut'],
    queryFn: async () => (await services.tokenStore.get()) === null,
    refetchInterval: 500,
  });
  const demoSignIn = useMutation({
    mutationFn: async () => saveCredentials(services, await devApi.signInAsDemo()),
    onSettled: (_, error) => setControls({ isPanelOpen: error !== null }),
    onSuccess: onRelaunch,
  });

  if (!controls.isPanelOpen) {
    return (
      <>
        {isSignedOut && (
          <View style={styles.demoShortcut}>
            <Chip
              label="Open the demo library"
              icon="flask"
              isPrimary
              onPress={demoSignIn.mutate}
            />
          </View>
        )}
        <Touchable
          aria-label="Open the dev panel"
          onPress={() => setControls({ isPanelOpen: true })}
          style={styles.handle}
        >
          <Icon name="construct" size={11} color="onInverse" />
        </Touchable>
      </>
    );
  }

  return (
    <View style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="subtitle">Dev panel</Text>
        <Text variant="preview" color="textSecondary" style={styles.description}>
          Mail, the store and the AI model are stand-ins. The model only quotes your sources.
        </Text>
        <Button
          label="Open the demo library"
          isLoading={demoSignIn.isPending}
          onPress={demoSignIn.mutate}
        />
        {demoSignIn.error && (
          <Banner icon="alert-circle-outline" isError message={getErrorText(demoSignIn.error)} />
        )}
        <SwitchRow
          label="Offline mode"
          isOn={controls.isOffline}
          onChange={(isOffline) => setControls({ isOffline })}
        />
        <Mailbox devApi={devApi} />
        <PanelChoice
          label="Apple sign-in"
          values={['succeed', 'cancel', 'fail']}
          selectedValue={controls.appleSignInResult}
          onSelect={(appleSignInResult) => setControls({ appleSignInResult })}
        />
        <VoiceControls />
        <PanelChoice
          label="Purchases"
          values={BILLING_RESULTS}
          selectedValue={controls.billingResult}
          onSelect={(billingResult) => setControls({ billingResult })}
        />
        <SectionHeading>Share to Carrel</SectionHeading>
        <TextField
          label="Link or text to share"
          isLabelHidden
          defaultValue="https://example.com/leases Office leases"
          returnKeyType="send"
          onSubmitEditing={({ nativeEvent: { text } }) =>
            setControls({ incomingShare: text, incomingLink: SHARE_LINK, isPanelOpen: false })
          }
        />
        {controls.sharedText !== null && (
          <>
            <SectionHeading>Last shared text</SectionHeading>
            <Text variant="code" selectable numberOfLines={12}>
              {controls.sharedText}
            </Text>
          </>
        )}
      </ScrollView>
      <Button label="Close" variant="text" onPress={() => setControls({ isPanelOpen: false })} />
    </View>
  );
}

const styles = StyleSheet.create({
  demoShortcut: { position: 'absolute', top: 56, left: 0, right: 0, alignItems: 'center' },
  handle: {
    position: 'absolute',
    top: '60%',
    left: 0,
    width: 14,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radii.code,
    borderBottomRightRadius: radii.code,
    backgroundColor: themes.light.colors.controlBorder,
  },
  panel: {
    position: 'absolute',
    top: 56,
    left: spacing.sm,
    width: 304,
    maxHeight: '80%',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: themes.light.colors.controlBorder,
    backgroundColor: themes.light.colors.canvas,
  },
  content: { padding: spacing.lg },
  description: { marginBottom: spacing.md },
});
