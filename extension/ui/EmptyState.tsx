import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactElement {
  return (
    <div className="empty-state">
      <span className="tile">
        <Icon name={icon} size={26} />
      </span>
      <h2>{title}</h2>
      <p className="secondary-text">{description}</p>
      {children}
    </div>
  );
}
