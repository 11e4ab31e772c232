import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { Button } from '../components/Button';
import { EmptyState, ErrorState } from '../components/EmptyState';
import { useScreenLayerProps } from '../components/sheetStack';
import { SnackbarHost } from '../components/SnackbarHost';
import { SignOutContext, useOpenLibrary } from '../hooks/auth/useOpenLibrary';
import { useReceiptRetry } from '../hooks/billing/useReceiptRetry';
import { createQueryClient } from '../hooks/queryClient';
import { LibraryProvider } from '../hooks/useLibrary';
import { useSyncTriggers } from '../hooks/useSyncTriggers';
import { VoiceProvider } from '../hooks/voice/VoiceProvider';
import { ShareSheet } from '../screens/share/ShareSheet';
import type { Credentials } from '../services/credentials';
import { useTheme } from '../theme';
import { createNavigationTheme } from '../theme/libraryThemes';
import { RootNavigator } from './RootNavigator';

function ScreenLayer({ children }: { children: ReactNode }): ReactElement {
  const layerProps = useScreenLayerProps();
  return (
    <View {...layerProps} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

function LibraryApp({ token }: { token: string }): ReactElement {
  const theme = useTheme();
  useSyncTriggers(token);
  useReceiptRetry();
  // Sheets render in the nearest Portal.Host, and see only the providers above it.
  return (
    <NavigationContainer theme={createNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <Portal.Host>
        <ScreenLayer>
          <RootNavigator />
        </ScreenLayer>
        <ShareSheet />
      </Portal.Host>
      <SnackbarHost />
    </NavigationContainer>
  );
}

export function SignedInApp({ credentials }: { credentials: Credentials }): ReactElement | null {
  const { library, isSigningOut, error, retry, signOut } = useOpenLibrary(credentials);
  // Each sign-in has its own cache, so nothing of one account is shown to the next.
  const [queryClient] = useState(createQueryClient);

  if (error && isSigningOut) {
    return <ErrorState title="Signing out did not finish" error={error} onRetry={retry} />;
  }
  if (error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Your library did not open"
        message="Check that this device has free storage, then try again. Signing out deletes nothing."
      >
        <Button label="Try again" onPress={retry} />
        <Button
          label="Sign out"
          variant="text"
          onPress={() => signOut({ reason: 'requested', shouldErase: false })}
        />
      </EmptyState>
    );
  }
  if (!library) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <SignOutContext value={signOut}>
        <LibraryProvider library={library}>
          <VoiceProvider>
            <LibraryApp token={credentials.token} />
          </VoiceProvider>
        </LibraryProvider>
      </SignOutContext>
    </QueryClientProvider>
  );
}
