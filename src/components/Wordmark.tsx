import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { fonts, useTheme } from '../theme';
import { Text } from './Text';

export function Wordmark({ fontSize }: { fontSize: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      role="img"
      aria-label="Carrel"
      allowFontScaling={false}
      style={{
        fontFamily: fonts.bold,
        fontSize,
        lineHeight: fontSize * 1.25,
        letterSpacing: fontSize * -0.03,
      }}
    >
      carrel<NativeText style={{ color: colors.accent }}>.</NativeText>
    </Text>
  );
}
