import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContextDot } from '../../components/ContextDot';
import { MenuSheet, type MenuOption } from '../../components/MenuSheet';
import { Text } from '../../components/Text';
import { useContexts } from '../../hooks/useContexts';
import type { AskScope } from './useAskScope';

interface ScopeSheetProps {
  scope: AskScope;
  /** Null selects the whole library. */
  onSelect: (contextId: string | null) => void;
  onClose: () => void;
}

export function ScopeSheet({ scope, onSelect, onClose }: ScopeSheetProps): ReactElement {
  const { data: contexts = [] } = useContexts();
  const { contextId, itemIds } = scope.fields;
  const excludedNames = contexts
    .filter((context) => context.isExcludedFromAi)
    .map(({ name }) => name);

  const options: MenuOption[] = [
    {
      label: 'Whole library',
      icon: 'library-outline',
      isSelected: !contextId && !itemIds,
      onPress: () => onSelect(null),
    },
    ...contexts
      .filter((context) => !context.isExcludedFromAi)
      .map((context) => ({
        label: context.name,
        leading: (
          <View style={styles.dotFrame}>
            <ContextDot colour={context.colour} size={10} />
          </View>
        ),
        isSelected: context.id === contextId,
        onPress: () => onSelect(context.id),
      })),
  ];
  if (itemIds) {
    options.unshift({
      label: scope.label,
      icon: 'document-outline',
      isSelected: true,
      onPress: onClose,
    });
  }

  return (
    <MenuSheet
      title="Answer from"
      options={options}
      onClose={onClose}
      footer={
        excludedNames.length > 0 && (
          <Text variant="preview" color="textSecondary">
            Kept away from AI: {excludedNames.join(', ')}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  dotFrame: { width: 20, alignItems: 'center' },
});
