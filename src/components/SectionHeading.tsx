import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

interface SectionHeadingProps {
  children: string;
  style?: StyleProp<TextStyle>;
}

export function SectionHeading({ children, style }: SectionHeadingProps): ReactElement {
  return (
    <Text
      role="heading"
      variant="sectionHeading"
      color="textTertiary"
      style={[styles.heading, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
