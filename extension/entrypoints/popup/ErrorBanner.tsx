import type { ReactElement } from 'react';

import { Banner } from '../../ui/Banner';
import { getErrorText } from '../../ui/errorText';

interface ErrorBannerProps {
  error: Error | null;
}

export function ErrorBanner({ error }: ErrorBannerProps): ReactElement | null {
  return error && <Banner tone="error">{getErrorText(error)}</Banner>;
}
