import { useState, type ReactElement } from 'react';

import { useContexts } from '../hooks/useContexts';
import { Chip } from './Chip';
import { ContextPickerSheet } from './ContextPickerSheet';

interface ContextChipProps {
  contextId: string | null;
  onChange: (contextId: string | null) => void;
  /** See ContextPickerSheet. A filter is hidden while there are no contexts. */
  isFilter?: boolean;
}

/** Shows a context, and opens the picker. */
export function ContextChip({
  contextId,
  onChange,
  isFilter,
}: ContextChipProps): ReactElement | null {
  const { data: contexts = [] } = useContexts();
  const [isPicking, setIsPicking] = useState(false);
  const context = contexts.find(({ id }) => id === contextId);
  const label = context?.name ?? (isFilter ? 'All contexts' : 'No context');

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
          selectedId={context?.id ?? null}
          isFilter={isFilter}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
