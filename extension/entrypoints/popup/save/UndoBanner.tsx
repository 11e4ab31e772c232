import type { ReactElement } from 'react';

import { formatCount } from '../../../../common/text';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { ErrorBanner } from '../ErrorBanner';
import { useCommand } from '../useCommand';

interface UndoBannerProps {
  closedTabCount: number;
}

export function UndoBanner({ closedTabCount }: UndoBannerProps): ReactElement {
  const reopen = useCommand('reopenClosedTabs');
  return (
    <>
      <Banner
        tone="success"
        action={
          <Button variant="link" isBusy={reopen.isPending} onClick={() => reopen.mutate(undefined)}>
            Undo
          </Button>
        }
      >
        {formatCount(closedTabCount, 'tab')} closed
      </Banner>
      <ErrorBanner error={reopen.error} />
    </>
  );
}
