import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { ErrorState } from './EmptyState';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  error: Error | null;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override componentDidCatch(): void {
    // After an error in the first render, nothing else hides it.
    SplashScreen.hide();
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <ErrorState
        title="Carrel ran into a problem"
        error={error}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
