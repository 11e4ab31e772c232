import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

interface SectionHeadingProps {
  children: string;
}

export function SectionHeading({ children }: SectionHeadingProps): ReactElement {
  return (
    <Text role="heading" variant="sectionHeading" color="textTertiary" style={styles.heading}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
});
