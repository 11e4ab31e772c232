import { useState, type ReactElement } from 'react';

import { useContexts } from '../hooks/useContexts';
import { Button } from './Button';
import { ContextDot } from './ContextDot';
import { ContextFormSheet } from './ContextFormSheet';
import { MenuSheet } from './MenuSheet';

interface ContextPickerSheetProps {
  /** Undefined when no single choice is current, as for several items. */
  selectedId?: string | null;
  /** Chooses which items to list, so null means every context and none can be created. */
  isFilter?: boolean;
  onSelect: (contextId: string | null) => void;
  onClose: () => void;
}

export function ContextPickerSheet({
  selectedId,
  isFilter = false,
  onSelect,
  onClose,
}: ContextPickerSheetProps): ReactElement {
  const { data: contexts = [] } = useContexts();
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) return <ContextFormSheet onCreate={onSelect} onClose={onClose} />;
  return (
    <MenuSheet
      title={isFilter ? 'Show context' : 'Choose a context'}
      onClose={onClose}
      options={[
        {
          label: isFilter ? 'All contexts' : 'No context',
          isSelected: selectedId === null,
          onPress: () => onSelect(null),
        },
        ...contexts.map((context) => ({
          label: context.name,
          description: context.isExcludedFromAi ? 'Kept away from AI' : undefined,
          leading: <ContextDot colour={context.colour} size={10} />,
          isSelected: context.id === selectedId,
          onPress: () => onSelect(context.id),
        })),
      ]}
      footer={
        !isFilter && (
          <Button
            label="New context"
            icon="add"
            variant="outline"
            onPress={() => setIsCreating(true)}
          />
        )
      }
    />
  );
}
