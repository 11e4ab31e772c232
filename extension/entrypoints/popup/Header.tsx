import type { ReactElement, ReactNode } from 'react';

import { Wordmark } from '../../ui/Wordmark';

interface HeaderProps {
  children?: ReactNode;
}

export function Header({ children }: HeaderProps): ReactElement {
  return (
    <header className="header">
      <h1>
        <Wordmark />
      </h1>
      {children}
    </header>
  );
}
