import type { ReactElement } from 'react';

import type { Context } from '../../common/api/types';
import { Icon } from './Icon';

interface ContextSelectProps {
  contexts: Context[];
  contextId: string | null;
  onChange: (contextId: string | null) => void;
}

export function ContextSelect({ contexts, contextId, onChange }: ContextSelectProps): ReactElement {
  const selectedContext = contexts.find((context) => context.id === contextId);
  return (
    <span className="context-select">
      {selectedContext && (
        <span className="context-dot" style={{ background: selectedContext.colour }} />
      )}
      <span aria-hidden className="truncated" dir="auto">
        {selectedContext?.name ?? 'No context'}
      </span>
      <Icon name="chevron-down" size={14} />
      <select
        aria-label="Context"
        value={selectedContext?.id ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
      >
        <option value="">No context</option>
        {contexts.map((context) => (
          <option key={context.id} value={context.id}>
            {context.name}
          </option>
        ))}
      </select>
    </span>
  );
}
