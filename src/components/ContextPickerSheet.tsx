import { useState, type ReactElement } from 'react';

import { useContexts } from '../hooks/useContexts';
import { NO_CONTEXT_ID } from '../hooks/useItems';
import { useTheme } from '../theme';
import { Button } from './Button';
import { ContextDot } from './ContextDot';
import { ContextFormSheet } from './ContextFormSheet';
import { MenuSheet, type MenuOption } from './MenuSheet';

interface ContextPickerSheetProps {
  /** Undefined when no single choice is current, as for several items. */
  selectedId?: string | null;
  /** Chooses which items to list, so null means every context and none can be created. */
  isFilter?: boolean;
  /** Adds a filter option that selects NO_CONTEXT_ID. */
  canFilterByNoContext?: boolean;
  onSelect: (contextId: string | null) => void;
  onClose: () => void;
}

export function ContextPickerSheet({
  selectedId,
  isFilter = false,
  canFilterByNoContext = false,
  onSelect,
  onClose,
}: ContextPickerSheetProps): ReactElement {
  const { data: contexts = [] } = useContexts();
  const { colors } = useTheme();
  const [isCreating, setIsCreating] = useState(false);

  const buildOption = (id: string | null, label: string, colour: string): MenuOption => ({
    label,
    leading: <ContextDot colour={colour} size={10} />,
    isSelected: id === selectedId,
    onPress: () => onSelect(id),
  });

  if (isCreating) return <ContextFormSheet onCreate={onSelect} onClose={onClose} />;
  return (
    <MenuSheet
      title={isFilter ? 'Show context' : 'Choose a context'}
      onClose={onClose}
      options={[
        isFilter
          ? buildOption(null, 'All contexts', colors.textPrimary)
          : buildOption(null, 'No context', colors.controlBorder),
        ...contexts.map((context) => ({
          ...buildOption(context.id, context.name, context.colour),
          description: context.isExcludedFromAi ? 'Kept away from AI' : undefined,
        })),
        ...(canFilterByNoContext
          ? [buildOption(NO_CONTEXT_ID, 'No context', colors.controlBorder)]
          : []),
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
