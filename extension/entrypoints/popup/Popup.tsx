import type { ReactElement } from 'react';

import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useLibrary } from '../../ui/useLibrary';
import { Header } from './Header';
import { PairedPopup } from './PairedPopup';
import { PairingView } from './PairingView';
import { useOpenTabs } from './useOpenTabs';

export function Popup(): ReactElement {
  const library = useLibrary();
  const browserTabs = useOpenTabs();

  if (library.isError || browserTabs.isError) {
    return (
      <>
        <Header />
        <main className="view">
          <EmptyState
            icon="alert-circle-outline"
            title="Carrel couldn’t start"
            description="The browser didn’t let it read your tabs or its own storage."
          >
            <Button variant="outline" onClick={() => location.reload()}>
              Try again
            </Button>
          </EmptyState>
        </main>
      </>
    );
  }
  if (library.isPending || browserTabs.isPending) {
    return (
      <>
        <Header />
        <main className="view" aria-busy aria-label="Loading">
          <div className="skeleton" />
          <div className="skeleton" />
          <div className="skeleton" />
        </main>
      </>
    );
  }
  if (library.data === null || library.data.isRevoked) {
    return (
      <>
        <Header />
        <PairingView revokedLibrary={library.data} />
      </>
    );
  }
  return <PairedPopup library={library.data} browserTabs={browserTabs.data} />;
}
