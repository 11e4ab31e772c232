import type { ReactElement, ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import type { Colors } from '../../common/colors';
import { typography, useTheme, type TextVariant } from '../theme';

export type ColorRole = Exclude<keyof Colors, 'itemType'>;

export interface TextProps extends NativeTextProps {
  children: ReactNode;
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PaperText
      {...textProps}
      style={[
        typography[variant],
        {
          color: colors[color],
          textAlign: isCentered ? 'center' : 'auto',
          writingDirection: 'auto',
        },
        style,
      ]}
    />
  );
}
