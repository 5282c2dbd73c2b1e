import {toPng} from 'html-to-image';
import type {ViewCapture} from '@interfaces/services';
import {createFakeBilling} from '../fakes/fakeBilling';
import {createFakeClock} from '../fakes/fakeClock';
import {createFakeLinkSource} from '../fakes/fakeLinkSource';
import {createFakeNetwork} from '../fakes/fakeNetwork';
import type {ControllableServices} from '../fakes/fakeServices';
import {createFakeShareSheet} from '../fakes/fakeShareSheet';
import {
  createFakeCrashReporter,
  createFakeReviewPrompter,
} from '../fakes/recorders';
import {CssGradientView} from './CssGradientView';
import {createIndexedDbStore} from './indexedDbStore';
import type {PreviewOptions} from './previewOptions';

const viewCapture: ViewCapture = {
  // In react-native-web, a view's ref is its DOM element.
  capturePng: (view, {width, height}) =>
    toPng(view as unknown as HTMLElement, {
      canvasWidth: width,
      canvasHeight: height,
      pixelRatio: 1,
    }),
};

export function createPreviewServices(
  options: PreviewOptions = {},
): ControllableServices {
  // The browser's HTTP cache would outlive a switch between sample and live prices.
  const network = createFakeNetwork(request =>
    fetch(request, {cache: 'no-cache'}),
  );
  if (options.network) {
    network.setCondition(options.network);
  }

  const billing = createFakeBilling({store: createIndexedDbStore('billing')});
  if (options.isPro) {
    billing.grantPurchase();
  }
  if (options.billing) {
    billing.setOutcome(options.billing);
  }

  return {
    network,
    apiBaseUrl: import.meta.env.VITE_API_BASE_URL,
    linkBaseUrl: location.origin,
    sendRequest: network.sendRequest,
    networkMonitor: network,
    userStore: createIndexedDbStore('user'),
    cacheStore: createIndexedDbStore(
      `cache-${import.meta.env.VITE_PRICE_SOURCE}`,
    ),
    billing,
    shareSheet: createFakeShareSheet(),
    viewCapture,
    GradientView: CssGradientView,
    linkSource: createFakeLinkSource(
      location.pathname === '/share' ? location.href : null,
    ),
    reviewPrompter: createFakeReviewPrompter(),
    crashReporter: createFakeCrashReporter(),
    appInfo: {version: '1.0.0', buildNumber: '1', locale: navigator.language},
    clock: createFakeClock(options.now),
    idGenerator: {createUuid: () => crypto.randomUUID()},
  };
}
