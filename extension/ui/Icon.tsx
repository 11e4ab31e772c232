import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
}

export function Icon({ name, size = 16 }: IconProps): ReactElement {
  return (
    <span
      aria-hidden
      className="icon"
      data-glyph={String.fromCodePoint(glyphs[name])}
      style={{ fontSize: size }}
    />
  );
}
