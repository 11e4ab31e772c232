import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ContextDotProps {
  colour: string;
  size?: number;
}

export function ContextDot({ colour, size = 8 }: ContextDotProps): ReactElement {
  return (
    <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: colour }} />
  );
}
