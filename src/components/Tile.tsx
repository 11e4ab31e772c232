import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemType } from '../../common/api/types';
import { getTileFill } from '../../common/colors';
import { radii, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';

const ITEM_TYPE_ICONS: Record<ItemType, IconName> = {
  chat: 'chatbubbles-outline',
  session: 'albums-outline',
  bookmark: 'bookmark-outline',
  note: 'document-text-outline',
  voice: 'mic-outline',
};

interface TileProps {
  tint: string;
  children: ReactNode;
}

export function Tile({ tint, children }: TileProps): ReactElement {
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: getTileFill(tint) }]}>
      {children}
    </View>
  );
}

export function TypeTile({ type }: { type: ItemType }): ReactElement {
  const tint = useTheme().colors.itemType[type];
  return (
    <Tile tint={tint}>
      <Icon name={ITEM_TYPE_ICONS[type]} size={19} tint={tint} />
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 36,
    height: 36,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
