import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StrictMode, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { subscribeToChanges } from '../storage/changes';
import { createThemeCss } from './theme';
import './base.css';
import './components.css';

/** Renders page into #root, with the theme and with queries that follow changes to storage. */
export function renderPage(page: ReactNode): void {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  subscribeToChanges(() => void queryClient.invalidateQueries({ queryKey: ['storage'] }));

  const rootElement = document.getElementById('root');
  if (!rootElement) throw new Error('The page has no element with id="root".');
  createRoot(rootElement).render(
    <StrictMode>
      <style>{createThemeCss()}</style>
      <QueryClientProvider client={queryClient}>{page}</QueryClientProvider>
    </StrictMode>,
  );
}
