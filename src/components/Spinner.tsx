import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../theme';
import type { ColorRole } from './Text';

interface SpinnerProps {
  color?: ColorRole;
  label?: string;
}

export function Spinner({
  color = 'textSecondary',
  label = 'Loading',
}: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors[color]} aria-label={label} />;
}
