import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FeatureList, type Feature } from '../../components/FeatureList';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useAuthSessions, usePairingCode } from '../../hooks/useDevices';
import { showSnackbar } from '../../stores/snackbarStore';
import { spacing } from '../../theme';
import { getErrorText } from '../../utils/errorText';

const CODE_LIFETIME_MINUTES = 5;

const STEPS: Feature[] = [
  {
    icon: 'compass-outline',
    title: 'Safari on iPhone and iPad',
    description:
      'In the Settings app, open Apps, Safari, Extensions. Turn on Carrel and allow it on all websites.',
  },
  {
    icon: 'laptop-outline',
    title: 'Chrome, Edge and Firefox',
    description: 'Add the Carrel extension, and pin it to the toolbar.',
  },
  {
    icon: 'key-outline',
    title: 'Then pair it',
    description: 'Open Carrel in the browser, and enter a pairing code from here.',
  },
  {
    icon: 'download-outline',
    title: 'Bring earlier chats',
    description: 'In the extension, open Chats and choose “Import my history”.',
  },
];

export function PairingCard(): ReactElement {
  const { copyText } = useDeviceActions();
  const { mutate: createCode, data: pairing, isPending, error, reset } = usePairingCode();
  const { data: authSessions } = useAuthSessions(pairing !== undefined);
  // Both times are the server's, so a wrong device clock does not matter.
  const createdAt = pairing && Date.parse(pairing.expiresAt) - CODE_LIFETIME_MINUTES * 60_000;
  const pairedBrowserName = authSessions?.find(
    (session) =>
      createdAt && session.scope === 'extension' && Date.parse(session.createdAt) >= createdAt,
  )?.deviceName;
  const hideCode = useEffectEvent(reset);

  useEffect(() => {
    if (!pairedBrowserName) return;
    showSnackbar(`${pairedBrowserName} is connected`);
    hideCode();
  }, [pairedBrowserName]);

  useEffect(() => {
    if (!pairing) return;
    const timer = setTimeout(() => hideCode(), CODE_LIFETIME_MINUTES * 60_000);
    return () => clearTimeout(timer);
  }, [pairing]);

  return (
    <Card style={styles.card}>
      <FeatureList features={STEPS} />
      {pairing ? (
        <View style={styles.pairing}>
          <View style={styles.codeRow}>
            <Text testID="pairing-code" variant="screenTitle" selectable style={styles.code}>
              {`${pairing.code.slice(0, 4)}-${pairing.code.slice(4)}`}
            </Text>
            <IconButton
              icon="copy-outline"
              label="Copy pairing code"
              color="textSecondary"
              onPress={() => copyText(pairing.code)}
            />
          </View>
          <Text variant="metadata" color="textTertiary">
            Works once, for {CODE_LIFETIME_MINUTES} minutes
          </Text>
        </View>
      ) : (
        <Button
          label="Show a pairing code"
          variant="accent"
          isLoading={isPending}
          onPress={createCode}
        />
      )}
      {error && (
        <Banner
          icon="alert-circle-outline"
          isError
          message={getErrorText(error, { unreachable: 'Needs connection' })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, marginTop: spacing.sm, paddingVertical: spacing.lg },
  pairing: { alignItems: 'center' },
  codeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
  },
  code: { letterSpacing: 2 },
});
