import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { TypeTile } from '../../components/Tile';
import { useLayout } from '../../hooks/useLayout';
import { useSnackbarStore } from '../../stores/snackbarStore';
import { createThemedStyles, radii, spacing } from '../../theme';
import { useAddActions } from './useAddActions';

const SNACKBAR_CLEARANCE = 64;

export function AddButton({ contextId }: { contextId: string | null }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasSidebar } = useLayout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { openNewNote, openRecorder, openNewSession } = useAddActions(contextId);
  const isSnackbarShown = useSnackbarStore(({ snackbar }) => snackbar !== null);
  // Without a bottom bar, the list reaches the edge of the screen and the snackbar clears it.
  const clearance = hasSidebar ? insets.bottom : isSnackbarShown ? SNACKBAR_CLEARANCE : 0;

  return (
    <>
      <IconButton
        icon="add"
        label="Add"
        size={28}
        color="onAccent"
        onPress={() => setIsMenuOpen(true)}
        style={[styles.button, { bottom: spacing.lg + clearance }]}
      />
      {isMenuOpen && (
        <MenuSheet
          title="Add to your library"
          onClose={() => setIsMenuOpen(false)}
          options={[
            {
              label: 'New note',
              description: 'Saves as you type',
              leading: <TypeTile type="note" />,
              onPress: openNewNote,
            },
            {
              label: 'Record voice',
              description: 'Transcribed on this device',
              leading: <TypeTile type="voice" />,
              onPress: openRecorder,
            },
            {
              label: 'New session from links',
              description: 'Paste a list, or any text with links in it',
              leading: <TypeTile type="session" />,
              onPress: openNewSession,
            },
          ]}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: 56,
    height: 56,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.25)',
  },
}));
