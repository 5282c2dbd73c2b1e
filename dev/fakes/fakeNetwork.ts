import type {
  NetworkMonitor,
  NetworkState,
  SendRequest,
} from '@interfaces/services';
import {createErrorResponse} from '../servers/errorResponse';
import {createEmitter} from './emitter';

/** Requests succeed under `unknown`. Under `unreachable` they fail while the monitor reports online. */
export type NetworkCondition =
  | 'online'
  | 'offline'
  | 'unknown'
  | 'unreachable'
  | 'slow'
  | 'timeout'
  | 'notFound'
  | 'rateLimited'
  | 'serverError';

export const SLOW_RESPONSE_DELAY_MS = 3000;

export interface FakeNetwork extends NetworkMonitor {
  sendRequest: SendRequest;
  /** Every request so far, failed ones included. */
  requests: Request[];
  /** With `urlSubstring`, requests whose URL lacks it are served as if online. */
  setCondition(condition: NetworkCondition, urlSubstring?: string): void;
}

function getNetworkState(condition: NetworkCondition): NetworkState {
  const isConnected = condition !== 'offline';
  return {
    isConnected,
    isInternetReachable: condition === 'unknown' ? null : isConnected,
  };
}

/** Rejects as `fetch` does when the request is aborted, and never resolves. */
function waitForAbort({signal}: Request): Promise<never> {
  return new Promise((_resolve, reject) => {
    const error = Object.assign(new Error('Aborted'), {name: 'AbortError'});
    if (signal?.aborted) {
      reject(error);
    }
    signal?.addEventListener('abort', () => reject(error));
  });
}

async function sendUnderCondition(
  condition: NetworkCondition,
  request: Request,
  sendUpstream: SendRequest,
): Promise<Response> {
  switch (condition) {
    case 'online':
    case 'unknown':
      return sendUpstream(request);
    case 'offline':
    case 'unreachable':
      throw new TypeError('Network request failed');
    case 'slow':
      await new Promise<void>(resolve =>
        setTimeout(resolve, SLOW_RESPONSE_DELAY_MS),
      );
      return sendUpstream(request);
    case 'timeout':
      return waitForAbort(request);
    case 'notFound':
      return createErrorResponse(404, 'simulated unknown symbol');
    case 'rateLimited':
      return createErrorResponse(429, 'simulated rate limit');
    case 'serverError':
      return createErrorResponse(502, 'simulated provider error');
  }
}

/** One condition drives both the network monitor and the requests to `sendUpstream`. */
export function createFakeNetwork(sendUpstream: SendRequest): FakeNetwork {
  const stateEmitter = createEmitter<NetworkState>();
  const requests: Request[] = [];
  let condition: NetworkCondition = 'online';
  let urlFilter = '';

  return {
    requests,
    setCondition: (nextCondition, urlSubstring = '') => {
      condition = nextCondition;
      urlFilter = urlSubstring;
      stateEmitter.emit(getNetworkState(condition));
    },
    subscribe: listener => {
      listener(getNetworkState(condition));
      return stateEmitter.subscribe(listener);
    },
    sendRequest: request => {
      requests.push(request);
      const requestCondition = request.url.includes(urlFilter)
        ? condition
        : 'online';
      return Promise.race([
        waitForAbort(request),
        sendUnderCondition(requestCondition, request, sendUpstream),
      ]);
    },
  };
}
