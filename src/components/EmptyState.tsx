import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { getErrorText } from '../utils/errorText';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon name={icon} size={26} color="textSecondary" />
      </View>
      <Text role="heading" variant="subtitle" isCentered style={styles.text}>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" isCentered style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({
  error,
  onRetry,
  title = 'This could not be loaded',
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" title={title} message={getErrorText(error)}>
      <Button label="Try again" variant="outline" onPress={onRetry} />
    </EmptyState>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    paddingBottom: 64,
  },
  iconFrame: {
    width: 56,
    height: 56,
    marginBottom: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.inset,
  },
  text: { width: '100%', maxWidth: 320 },
  actions: { minWidth: 180, marginTop: spacing.md, gap: spacing.sm },
}));
