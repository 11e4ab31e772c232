import type { ItemType } from './api/types';

export type ColorScheme = 'light' | 'dark';

export interface Colors {
  canvas: string;
  card: string;
  /** Fields, code blocks and banners. */
  inset: string;
  textPrimary: string;
  textSecondary: string;
  textTertiary: string;
  border: string;
  controlBorder: string;
  accent: string;
  onAccent: string;
  accentText: string;
  /** Behind textPrimary: search matches and citation numbers. */
  highlight: string;
  inverse: string;
  onInverse: string;
  destructive: string;
  success: string;
  backdrop: string;
  itemType: Record<ItemType, string>;
}

export function createColors(scheme: ColorScheme): Colors {
  const selectColor = (dark: string, light: string): string => (scheme === 'dark' ? dark : light);
  return {
    canvas: selectColor('#242424', '#FFFFFF'),
    card: selectColor('#282828', '#FAFAFA'),
    inset: selectColor('#303030', '#F2F2F2'),
    textPrimary: selectColor('#E5E5E5', '#0A0A0A'),
    textSecondary: selectColor('#B8B8B8', '#5C5C5C'),
    textTertiary: selectColor('#A1A1A1', '#6B6B6B'),
    border: selectColor('#383838', '#E5E5E5'),
    controlBorder: selectColor('#7A7A7A', '#8A8A8A'),
    accent: '#EFA04E',
    onAccent: '#0A0A0A',
    accentText: selectColor('#EFA04E', '#A2590F'),
    highlight: selectColor('#57432E', '#FAE2CA'),
    inverse: selectColor('#FFFFFF', '#0A0A0A'),
    onInverse: selectColor('#0A0A0A', '#FFFFFF'),
    destructive: selectColor('#E58962', '#B54A1E'),
    success: selectColor('#A9B893', '#5B6B43'),
    backdrop: '#00000099',
    itemType: {
      chat: selectColor('#EFA04E', '#A2590F'),
      session: selectColor('#8FB4DC', '#35679B'),
      bookmark: selectColor('#A9B893', '#5B6B43'),
      note: selectColor('#D9C27A', '#7D6414'),
      voice: selectColor('#E58962', '#B54A1E'),
    },
  };
}

/** Returns hexColor (#RRGGBB) at 14% opacity, the fill of a tile. */
export function getTileFill(hexColor: string): string {
  return `${hexColor}24`;
}

const HOST_TINTS: ItemType[] = ['session', 'voice', 'bookmark', 'note', 'chat'];

/** Returns the item type whose colour the letter tile of host takes. */
export function getHostTint(host: string): ItemType {
  return HOST_TINTS[(host.charCodeAt(0) + host.length) % HOST_TINTS.length] ?? 'session';
}

export const CONTEXT_COLORS = [
  { name: 'Blue', value: '#6BA3D9' },
  { name: 'Green', value: '#93B079' },
  { name: 'Purple', value: '#C68FD4' },
  { name: 'Orange', value: '#EFA04E' },
  { name: 'Red', value: '#E57A6B' },
  { name: 'Yellow', value: '#D9C05A' },
  { name: 'Teal', value: '#5BB5AE' },
  { name: 'Grey', value: '#9A9A9A' },
] as const;
