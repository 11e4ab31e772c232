import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from './Icon';

const TONE_ICONS = {
  info: 'information-circle-outline',
  success: 'checkmark-circle',
  error: 'alert-circle-outline',
} as const;

interface BannerProps {
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  action?: ReactNode;
  children: ReactNode;
}

export function Banner({ tone = 'info', icon, action, children }: BannerProps): ReactElement {
  return (
    <div className={`banner banner-${tone}`} role={tone === 'error' ? 'alert' : 'status'}>
      <Icon name={icon ?? TONE_ICONS[tone]} />
      <p>{children}</p>
      {action}
    </div>
  );
}
