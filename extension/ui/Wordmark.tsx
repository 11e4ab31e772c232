import type { ReactElement } from 'react';

export function Wordmark(): ReactElement {
  return (
    <span className="wordmark">
      carrel<span>.</span>
    </span>
  );
}
