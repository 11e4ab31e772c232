import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { ThemeProvider } from './components/ThemeProvider';
import { AuthProvider } from './hooks/auth/AuthProvider';
import { useAuth } from './hooks/auth/useAuth';
import { createQueryClient } from './hooks/queryClient';
import { ServicesContext } from './hooks/useServices';
import { useShareCollector } from './hooks/useShareInbox';
import { SignedInApp } from './navigation/SignedInApp';
import { SignInScreen } from './screens/signIn/SignInScreen';
import type { Services } from './services';

void SplashScreen.preventAutoHideAsync();

function AppContent(): ReactElement {
  const { credentials } = useAuth();
  useShareCollector();
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return credentials ? (
    <SignedInApp key={credentials.token} credentials={credentials} />
  ) : (
    <SignInScreen />
  );
}

export function App({ services }: { services: Services }): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary>
                  <AuthProvider>
                    <AppContent />
                  </AuthProvider>
                </ErrorBoundary>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
