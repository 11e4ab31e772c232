import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tab } from '../../../common/api/types';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import { PageSummary } from '../../components/PageSummary';
import { Touchable } from '../../components/Touchable';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { createThemedStyles, spacing } from '../../theme';

interface TabRowProps {
  tab: Tab;
  highlights: string[];
  onRemove: () => void;
}

export function TabRow({ tab, highlights, onRemove }: TabRowProps): ReactElement {
  const styles = useStyles();
  const { openUrl, copyText } = useDeviceActions();
  // The list reuses this row for another tab, which an open menu would then act on.
  const [isMenuOpen, setIsMenuOpen] = useRecyclingState(false, [tab.url]);

  return (
    <View style={styles.row}>
      <Touchable role="link" onPress={() => openUrl(tab.url)} style={styles.link}>
        <PageSummary page={tab} highlights={highlights} />
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${tab.title}`}
        size={18}
        color="textSecondary"
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      />
      {isMenuOpen && (
        <MenuSheet
          title={tab.title}
          onClose={() => setIsMenuOpen(false)}
          options={[
            { label: 'Open', icon: 'open-outline', onPress: () => openUrl(tab.url) },
            { label: 'Copy link', icon: 'copy-outline', onPress: () => copyText(tab.url) },
            {
              label: 'Remove tab',
              icon: 'close-circle-outline',
              isDestructive: true,
              onPress: onRemove,
            },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  link: { flex: 1, paddingVertical: 10 },
  menuButton: { alignItems: 'flex-end', paddingRight: spacing.xs },
}));
