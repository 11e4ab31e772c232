import type { NavigatorScreenParams } from '@react-navigation/native';

import type { ItemDetail } from '../database/types';

/** Where to open an item: at a chat turn, with these strings marked. */
export interface PassageTarget {
  turnId: string | null;
  highlights: string[];
}

export type PaywallReason = 'credits' | 'syncLimit' | 'weeklyBackup' | 'upgrade' | 'buyCredits';

/** Screens that open above the tabs on a phone, and in the detail pane on a tablet. */
export type DetailParamList = {
  Item: { itemId: string; passage?: PassageTarget };
  NewNote: { itemId: string; contextId: string | null };
  Conflict: { conflictCopyId: string };
  Contexts: undefined;
  Devices: undefined;
  Trash: undefined;
  Export: undefined;
  DeleteAccount: undefined;
  About: undefined;
};

export type DetailRoute = {
  [Name in keyof DetailParamList]: DetailParamList[Name] extends undefined
    ? { name: Name; params?: undefined }
    : { name: Name; params: DetailParamList[Name] };
}[keyof DetailParamList];

export type TabParamList = {
  Library: undefined;
  Search: undefined;
  Ask: { itemId?: string } | undefined;
  Settings: undefined;
};

export type RootParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Detail: { route: DetailRoute };
  NewSession: { contextId: string | null };
  Recorder: { contextId: string | null };
  Paywall: { reason: PaywallReason };
};

/** The props of the screen for one item type. */
export interface ItemScreenProps<Type extends ItemDetail['type']> {
  item: Extract<ItemDetail, { type: Type }>;
  passage?: PassageTarget;
}
