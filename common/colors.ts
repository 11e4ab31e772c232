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
  const select = (dark: string, light: string): string => (scheme === 'dark' ? dark : light);
  return {
    canvas: select('#242424', '#FFFFFF'),
    card: select('#282828', '#FAFAFA'),
    inset: select('#303030', '#F2F2F2'),
    textPrimary: select('#E5E5E5', '#0A0A0A'),
    textSecondary: select('#B8B8B8', '#5C5C5C'),
    textTertiary: select('#A1A1A1', '#6B6B6B'),
    border: select('#383838', '#E5E5E5'),
    controlBorder: select('#7A7A7A', '#8A8A8A'),
    accent: '#EFA04E',
    onAccent: '#0A0A0A',
    accentText: select('#EFA04E', '#A2590F'),
    highlight: select('#57432E', '#FAE2CA'),
    inverse: select('#FFFFFF', '#0A0A0A'),
    onInverse: select('#0A0A0A', '#FFFFFF'),
    destructive: select('#E58962', '#B54A1E'),
    success: select('#A9B893', '#5B6B43'),
    backdrop: '#00000099',
    itemType: {
      chat: select('#EFA04E', '#A2590F'),
      session: select('#8FB4DC', '#35679B'),
      bookmark: select('#A9B893', '#5B6B43'),
      note: select('#D9C27A', '#7D6414'),
      voice: select('#E58962', '#B54A1E'),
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
