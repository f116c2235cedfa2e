/** The routes and their params. */
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Every tab's stack can show any of these. */
export type StackParams = {
  Find: undefined;
  Favorites: undefined;
  Saved: undefined;
  More: undefined;
  Place: { placeId: string; name: string };
  Feedback: { showHistory: boolean } | undefined;
  Settings: undefined;
  About: undefined;
};

export type TabParams = Record<
  'FindTab' | 'FavoritesTab' | 'SavedTab' | 'MoreTab',
  NavigatorScreenParams<StackParams> | undefined
>;

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Activities: undefined;
  Browser: { url: string; title: string };
};

export type RootScreenProps<Name extends keyof RootParams> = NativeStackScreenProps<
  RootParams,
  Name
>;

export type ScreenProps<Name extends keyof StackParams = keyof StackParams> = CompositeScreenProps<
  NativeStackScreenProps<StackParams, Name>,
  NativeStackScreenProps<RootParams>
>;
