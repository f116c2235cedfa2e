/** Everything that touches the outside. An entry point builds these and hands them to App. */
import type {
  FeedbackSubmission,
  Place,
  Point,
  SearchPage,
  SearchQuery,
  Suggestion,
} from '@nearlands/contract';
import type { ComponentType } from 'react';
import type { MapViewProps } from './map';
import type { WebViewProps } from './webView';

/** Each call rejects with a BackendError. */
export interface Backend {
  searchPlaces: (query: SearchQuery, signal?: AbortSignal) => Promise<SearchPage>;
  /** Null only when our own server says that the place is not listed. */
  getPlace: (id: string, signal?: AbortSignal) => Promise<Place | null>;
  suggestLocations: (text: string, signal?: AbortSignal) => Promise<Suggestion[]>;
  /** Resolves only on a 200 that echoes the id. */
  sendFeedback: (feedback: FeedbackSubmission, signal?: AbortSignal) => Promise<void>;
}

/** The part of an AsyncStorage store that we use. */
export interface KeyValueStore {
  getAllKeys: () => Promise<string[]>;
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
  clear: () => Promise<void>;
}

export interface Connectivity {
  /** Asks the system afresh. */
  isConnected: () => Promise<boolean>;
  /** Reports changes until the returned function is called. */
  subscribe: (listener: (connected: boolean) => void) => () => void;
}

/** `askable`: the system prompt can still be shown. `blocked`: only system settings can grant it. */
export type LocationPermission = 'granted' | 'askable' | 'blocked' | 'unavailable';

export interface DeviceLocation {
  checkPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** A recent fix. It may reject or never settle, so the caller keeps its own timer. */
  getPosition: () => Promise<Point>;
}

export interface Services {
  backend: Backend;
  userStorage: KeyValueStore;
  cacheStorage: KeyValueStore;
  connectivity: Connectivity;
  location: DeviceLocation;
  share: (message: string) => Promise<void>;
  /** Hands a tel: or maps URL to another app. Rejects when none takes it. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  /** Null in a build without a map token. */
  MapView: ComponentType<MapViewProps> | null;
  WebView: ComponentType<WebViewProps>;
}
