import { useState, type ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSignOut } from '../../hooks/auth/useOpenLibrary';
import { useUnsyncedData } from '../../hooks/useAccountData';
import { describeUnsyncedData } from './unsyncedText';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement | null {
  const signOut = useSignOut();
  const unsyncedData = useUnsyncedData();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (!unsyncedData) return null;

  const unsyncedText = describeUnsyncedData(unsyncedData);
  const signOutAndErase = (): void => signOut({ reason: 'requested', shouldErase: true });

  if (unsyncedText === '') {
    return (
      <ConfirmSheet
        title="Sign out?"
        message="Everything is synced. Your library is removed from this device, and stays in your account."
        confirmLabel="Sign out"
        onConfirm={signOutAndErase}
        onClose={onClose}
      />
    );
  }
  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title="Discard and sign out?"
        message={`You will lose ${unsyncedText}. This cannot be undone.`}
        confirmLabel="Discard for good"
        onConfirm={signOutAndErase}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet
      title="Not everything has synced"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Keep and sign out"
            onPress={() => signOut({ reason: 'requested', shouldErase: false })}
          />
          <Button
            label="Discard and sign out"
            variant="destructive"
            onPress={() => setIsConfirmingDiscard(true)}
          />
          <Button label="Cancel" variant="text" onPress={onClose} />
        </>
      }
    >
      <Text variant="secondary" color="textSecondary">
        This device has the only copy of {unsyncedText}. If you keep your library here, syncing
        continues when you sign in to this account again.
      </Text>
    </Sheet>
  );
}
