import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuOption {
  label: string;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
  isDestructive?: boolean;
  /** When defined, the option is one of a set of choices. */
  isSelected?: boolean;
}

interface MenuSheetProps {
  title: string;
  options: MenuOption[];
  onClose: () => void;
  footer?: ReactNode;
}

/** Choosing an option closes the sheet, and then runs the option. */
export function MenuSheet({ title, options, onClose, footer }: MenuSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <View>
        {options.map((option, index) => {
          const color = option.isDestructive ? 'destructive' : 'textPrimary';
          return (
            <ListRow
              key={index}
              role={option.isSelected === undefined ? 'button' : 'radio'}
              aria-checked={option.isSelected}
              aria-label={option.label}
              label={option.label}
              labelColor={color}
              description={option.description}
              hasDivider={index < options.length - 1}
              leading={option.icon ? <Icon name={option.icon} color={color} /> : option.leading}
              trailing={option.isSelected && <Icon name="checkmark" color="accentText" />}
              onPress={() => {
                onClose();
                option.onPress();
              }}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
