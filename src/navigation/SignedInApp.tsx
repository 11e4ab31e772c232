import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { ErrorState } from '../components/EmptyState';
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
  const { library, error, retry, signOut } = useOpenLibrary(credentials);
  // Each sign-in has its own cache, so nothing of one account is shown to the next.
  const [queryClient] = useState(createQueryClient);

  if (error) return <ErrorState title="Your library did not open" error={error} onRetry={retry} />;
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
