import type {Services} from '@interfaces/services';
import {
  createFakeApi,
  type FakeApi,
  type FakeApiOptions,
} from '../servers/fakeApi';
import {createFakeBilling, type FakeBilling} from './fakeBilling';
import {createFakeClock, type FakeClock, SAMPLE_NOW} from './fakeClock';
import {FakeGradientView} from './FakeGradientView';
import {createFakeIdGenerator} from './fakeIdGenerator';
import {createFakeLinkSource, type FakeLinkSource} from './fakeLinkSource';
import {createFakeNetwork, type FakeNetwork} from './fakeNetwork';
import {createFakeShareSheet, type FakeShareSheet} from './fakeShareSheet';
import {createMemoryStore, type MemoryStore} from './memoryStore';
import {
  createFakeCrashReporter,
  createFakeReviewPrompter,
  createFakeViewCapture,
  type FakeCrashReporter,
  type FakeReviewPrompter,
  type FakeViewCapture,
} from './recorders';

/** The fakes that Jest and the browser preview have in common. */
export interface ControllableServices extends Services {
  /** Backs both `networkMonitor` and `sendRequest`. */
  network: FakeNetwork;
  billing: FakeBilling;
  shareSheet: FakeShareSheet;
  linkSource: FakeLinkSource;
  reviewPrompter: FakeReviewPrompter;
  crashReporter: FakeCrashReporter;
  clock: FakeClock;
}

interface FakeServices extends ControllableServices {
  api: FakeApi;
  userStore: MemoryStore;
  cacheStore: MemoryStore;
  viewCapture: FakeViewCapture;
}

interface FakeServicesOptions extends FakeApiOptions {
  locale?: string;
  initialUrl?: string;
}

/** A fresh install for a test: online, without Pro, and with no I/O. */
export function createFakeServices({
  locale = 'en-US',
  initialUrl,
  ...apiOptions
}: FakeServicesOptions = {}): FakeServices {
  const api = createFakeApi(apiOptions);
  const network = createFakeNetwork(api);
  return {
    api,
    network,
    apiBaseUrl: 'https://api.hindworth.test',
    linkBaseUrl: 'https://hindworth.test',
    sendRequest: network.sendRequest,
    networkMonitor: network,
    userStore: createMemoryStore(),
    cacheStore: createMemoryStore(),
    billing: createFakeBilling(),
    shareSheet: createFakeShareSheet(),
    viewCapture: createFakeViewCapture(),
    GradientView: FakeGradientView,
    linkSource: createFakeLinkSource(initialUrl),
    reviewPrompter: createFakeReviewPrompter(),
    crashReporter: createFakeCrashReporter(),
    appInfo: {version: '1.0.0', buildNumber: '1', locale},
    clock: createFakeClock(SAMPLE_NOW),
    idGenerator: createFakeIdGenerator(),
  };
}
