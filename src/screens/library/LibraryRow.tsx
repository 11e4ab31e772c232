import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Context } from '../../../common/api/types';
import { Icon, type IconName } from '../../components/Icon';
import { ItemCard } from '../../components/ItemCard';
import { Text, type ColorRole } from '../../components/Text';
import type { ItemSummary } from '../../database/types';
import { useItemCommands } from '../../hooks/useItemCommands';
import { useOpenDetail, useSelectedItemId } from '../../navigation/detailNavigation';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatTime } from '../../utils/dates';

const SWIPE_ACTION_WIDTH = 96;

const ACCESSIBILITY_ACTIONS = [
  { name: 'move', label: 'Move to a context' },
  { name: 'delete', label: 'Delete' },
  { name: 'select', label: 'Select' },
];

interface LibraryRowProps {
  item: ItemSummary;
  context: Context | undefined;
  /** Undefined unless the user is selecting items. */
  isChecked: boolean | undefined;
  onToggle: () => void;
  onMove: () => void;
}

/** Swiping left deletes the item, swiping right moves it, and a long press selects it. */
export function LibraryRow({
  item,
  context,
  isChecked,
  onToggle,
  onMove,
}: LibraryRowProps): ReactElement {
  const styles = useStyles();
  const openDetail = useOpenDetail();
  const isOpenInPane = useSelectedItemId() === item.id;
  const { deleteItems } = useItemCommands();
  const swipeable = useRef<SwipeableMethods>(null);
  const isSwiping = useRef(false);
  const isSelecting = isChecked !== undefined;

  function runAction(name: string): void {
    if (name === 'move') onMove();
    if (name === 'delete') deleteItems([item.id]);
    if (name === 'select') onToggle();
  }

  function handlePress(): void {
    if (isSelecting) onToggle();
    else if (!isSwiping.current) openDetail({ name: 'Item', params: { itemId: item.id } });
  }

  const renderAction = (icon: IconName, label: string, color: ColorRole): ReactElement => (
    <View aria-hidden style={styles.swipeAction}>
      <Icon name={icon} color={color} />
      <Text variant="metadata" color={color}>
        {label}
      </Text>
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      enabled={!isSelecting}
      leftThreshold={SWIPE_ACTION_WIDTH}
      rightThreshold={SWIPE_ACTION_WIDTH}
      renderLeftActions={() => renderAction('folder-outline', 'Move', 'textSecondary')}
      renderRightActions={() => renderAction('trash-outline', 'Delete', 'destructive')}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableWillOpen={(direction) => {
        // The list recycles this row for another item, which must not appear swiped.
        swipeable.current?.reset();
        runAction(direction === 'left' ? 'delete' : 'move');
      }}
      containerStyle={styles.row}
    >
      <ItemCard
        item={item}
        context={context}
        timeLabel={formatTime(item.listedAt)}
        isSelected={isChecked ?? isOpenInPane}
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isChecked}
        leading={
          isSelecting ? (
            <View style={styles.checkbox}>
              <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                size={26}
                color={isChecked ? 'accentText' : 'controlBorder'}
              />
            </View>
          ) : undefined
        }
        // Only observes the start of a touch; returning false leaves it to the card.
        onStartShouldSetResponderCapture={() => (isSwiping.current = false)}
        onPress={handlePress}
        onLongPress={() => !isSwiping.current && onToggle()}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => runAction(nativeEvent.actionName)}
      />
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { marginBottom: spacing.sm, borderRadius: radii.card, backgroundColor: colors.inset },
  swipeAction: {
    width: SWIPE_ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  checkbox: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
}));
