import { useState, type ReactElement } from 'react';

import { useContexts } from '../hooks/useContexts';
import { NO_CONTEXT_ID } from '../hooks/useItems';
import { Chip } from './Chip';
import { ContextPickerSheet } from './ContextPickerSheet';

interface ContextChipProps {
  contextId: string | null;
  onChange: (contextId: string | null) => void;
  /** See ContextPickerSheet. A filter is hidden while there are no contexts. */
  isFilter?: boolean;
  canFilterByNoContext?: boolean;
}

/** Shows a context, and opens the picker. */
export function ContextChip({
  contextId,
  onChange,
  isFilter,
  canFilterByNoContext,
}: ContextChipProps): ReactElement | null {
  const { data: contexts = [] } = useContexts();
  const [isPicking, setIsPicking] = useState(false);
  const context = contexts.find(({ id }) => id === contextId);
  const selectedId = contextId === NO_CONTEXT_ID ? contextId : (context?.id ?? null);
  const label = context?.name ?? (isFilter && selectedId === null ? 'All contexts' : 'No context');

  if (isFilter && contexts.length === 0) return null;
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Context: ${label}`}
        dotColour={context?.colour}
        trailingIcon="chevron-down"
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <ContextPickerSheet
          selectedId={selectedId}
          isFilter={isFilter}
          canFilterByNoContext={canFilterByNoContext}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
