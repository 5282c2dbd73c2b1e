import type {Services} from '@interfaces/services';
import {readAppInfo} from './appInfo';
import {createCrashReporter} from './crashReporter';
import {GradientView} from './GradientView';
import {idGenerator} from './idGenerator';
import {createKeyValueStore} from './keyValueStore';
import {linkSource} from './linkSource';
import {createNetworkMonitor} from './networkMonitor';
import {reviewPrompter} from './reviewPrompter';
import {shareSheet} from './shareSheet';
import NativeStoreBilling from './specs/NativeStoreBilling';
import {createStoreBilling} from './storeBilling';
import {viewCapture} from './viewCapture';

interface NativeConfig {
  apiBaseUrl: string;
  linkBaseUrl: string;
  proProductId: string;
  /** An empty string turns crash reports off. */
  sentryDsn: string;
}

export function createNativeServices(config: NativeConfig): Services {
  return {
    // First, so that it reports a failure in any other adapter.
    crashReporter: createCrashReporter(config.sentryDsn),
    apiBaseUrl: config.apiBaseUrl,
    linkBaseUrl: config.linkBaseUrl,
    sendRequest: request => fetch(request),
    userStore: createKeyValueStore('user'),
    cacheStore: createKeyValueStore('cache'),
    networkMonitor: createNetworkMonitor(config.apiBaseUrl),
    billing: createStoreBilling(NativeStoreBilling, config.proProductId),
    shareSheet,
    viewCapture,
    GradientView,
    linkSource,
    reviewPrompter,
    appInfo: readAppInfo(),
    clock: {getNow: () => new Date()},
    idGenerator,
  };
}
