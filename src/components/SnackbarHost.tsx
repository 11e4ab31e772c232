import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { hideSnackbar, useSnackbarStore } from '../stores/snackbarStore';
import { fonts, radii, sizes } from '../theme';

const DURATION_MS = 3_000;
const DURATION_WITH_ACTION_MS = 7_000;
/** Clears the tab bar and the footers of detail screens. */
const BOTTOM_OFFSET = 64;

export function SnackbarHost(): ReactElement | null {
  const snackbar = useSnackbarStore((state) => state.snackbar);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  useEffect(() => {
    if (snackbar) AccessibilityInfo.announceForAccessibility(snackbar.message);
  }, [snackbar]);

  // An Undo must not outlive the library that it acts on.
  useEffect(() => () => useSnackbarStore.setState({ snackbar: null }), []);

  if (!snackbar) return null;
  return (
    <Snackbar
      key={snackbar.id}
      visible
      elevation={0}
      duration={snackbar.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      action={snackbar.action && { ...snackbar.action, labelStyle: styles.actionLabel }}
      onDismiss={() => hideSnackbar(snackbar.id)}
      wrapperStyle={[styles.wrapper, { bottom: BOTTOM_OFFSET + keyboardHeight }]}
      style={styles.snackbar}
    >
      {snackbar.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center', paddingHorizontal: 16 },
  snackbar: { width: '100%', maxWidth: sizes.formColumn, borderRadius: radii.card },
  actionLabel: { fontFamily: fonts.bold },
});
