import type { ReactElement } from 'react';

import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';

export function SiteAccessView(): ReactElement {
  return (
    <>
      <EmptyState
        icon="eye-off-outline"
        title="Let Carrel see your tabs"
        description="Safari hides a tab’s address until you allow access to its website."
      />
      <ol className="steps">
        <li>Open Settings, then Apps, then Safari.</li>
        <li>Tap Extensions, then Carrel.</li>
        <li>Set All Websites to Allow.</li>
      </ol>
      <Button variant="outline" onClick={() => location.reload()}>
        Check again
      </Button>
    </>
  );
}
