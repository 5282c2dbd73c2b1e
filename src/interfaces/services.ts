import type {ComponentRef, ComponentType, ReactNode} from 'react';
import type {StyleProp, View, ViewStyle} from 'react-native';
import type {Billing} from './billing';

export type Unsubscribe = () => void;

export type SendRequest = (request: Request) => Promise<Response>;

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `null` means that the platform does not know yet. */
export interface NetworkState {
  isConnected: boolean | null;
  isInternetReachable: boolean | null;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state, then on each change. */
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface ShareContent {
  /** Text that ends with the link. */
  message?: string;
  /** A PNG from `ViewCapture.capturePng`. */
  imageUri?: string;
}

export interface CsvFile {
  /** Without the extension. */
  baseName: string;
  text: string;
}

export type ShareOutcome = 'shared' | 'cancelled';

export interface ShareSheet {
  share(content: ShareContent): Promise<ShareOutcome>;
  shareCsv(file: CsvFile): Promise<ShareOutcome>;
}

export interface PixelSize {
  width: number;
  height: number;
}

export interface ViewCapture {
  /** Returns the URI of a PNG of exactly `size` pixels, whatever the screen density. */
  capturePng(view: ComponentRef<typeof View>, size: PixelSize): Promise<string>;
}

/** A linear gradient from the top left corner to the bottom right corner. */
export interface GradientViewProps {
  colors: readonly [string, string];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface LinkSource {
  /** The URL that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports URLs that are opened while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface ReviewPrompter {
  /** Never rejects. The platform decides whether a prompt appears. */
  requestReview(): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface AppInfo {
  version: string;
  buildNumber: string;
  /** The device's BCP 47 locale, such as `es-MX`. */
  locale: string;
}

export interface Clock {
  getNow(): Date;
}

export interface IdGenerator {
  createUuid(): string;
}

/** Everything that the app needs from outside JavaScript. An entry point hands it to `App`. */
export interface Services {
  apiBaseUrl: string;
  linkBaseUrl: string;
  sendRequest: SendRequest;
  /** Settings, scenarios and other data that cannot be fetched again. */
  userStore: KeyValueStore;
  /** Prices and exchange rates, kept apart so that they never displace user data. */
  cacheStore: KeyValueStore;
  networkMonitor: NetworkMonitor;
  billing: Billing;
  shareSheet: ShareSheet;
  viewCapture: ViewCapture;
  GradientView: ComponentType<GradientViewProps>;
  linkSource: LinkSource;
  reviewPrompter: ReviewPrompter;
  crashReporter: CrashReporter;
  appInfo: AppInfo;
  clock: Clock;
  idGenerator: IdGenerator;
}
