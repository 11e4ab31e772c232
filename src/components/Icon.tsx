import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useTheme } from '../theme';
import type { ColorRole } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
  /** A colour value, for colours that have no role. */
  tint?: string;
}

/** A decorative icon. The control around it carries the accessible label. */
export function Icon({ name, size = 20, color = 'textPrimary', tint }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={tint ?? colors[color]} aria-hidden />;
}
