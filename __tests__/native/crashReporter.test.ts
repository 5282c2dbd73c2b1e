/**
 * Without the `react-native` export condition, Sentry's core resolves to CommonJS.
 *
 * @jest-environment-options {"customExportConditions": ["require"]}
 */
import * as Sentry from '@sentry/react-native';
import {createCrashReporter} from '@native/crashReporter';

const mockSend = jest.fn(async () => ({}));

// The real SDK, with a transport that records each envelope and sends nothing.
jest.mock('@sentry/react-native', () => {
  const actual = jest.requireActual('@sentry/react-native');
  const transport = () => ({send: mockSend, flush: async () => true});
  return {
    ...actual,
    init: jest.fn(options => actual.init({...options, transport})),
  };
});

const DSN = 'https://key@sentry.invalid/1';
const PRICES_URL = 'https://api.invalid/prices?symbol=NVDA';
const PRIVATE_VALUES = /NVDA|12,?345\.67/;

function createHermesError(message) {
  const error = new RangeError(message);
  error.stack = `RangeError: ${message}\n    at ResultScreen (address at /app/main.jsbundle:1:4242)`;
  return error;
}

async function flushAndListEvents() {
  await Sentry.flush();
  return mockSend.mock.calls.flatMap(([[, items]]) =>
    items.map(([, payload]) => payload),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
});

test('Sentry is not initialised without a DSN', () => {
  createCrashReporter('').reportError(new Error('failure'));

  expect(Sentry.init).not.toHaveBeenCalled();
});

describe('with a DSN', () => {
  let reporter;

  beforeAll(() => {
    // In development Sentry asks Metro to symbolicate each stack.
    jest.replaceProperty(global, '__DEV__', false);
    reporter = createCrashReporter(DSN);
  });

  afterAll(() => Sentry.close());

  test('an event keeps the error class and the stack', async () => {
    reporter.reportError(createHermesError('failure'));

    const [event] = await flushAndListEvents();
    expect(event.exception.values).toMatchObject([
      {
        type: 'RangeError',
        stacktrace: {frames: [{function: 'ResultScreen', lineno: 1}]},
      },
    ]);
  });

  test.each([
    ['the message', createHermesError('Cannot chart $12,345.67 of NVDA')],
    [
      'a URL on a later line of the message',
      createHermesError(`Request failed\n${PRICES_URL}`),
    ],
    ['the cause', new Error('failure', {cause: createHermesError('NVDA')})],
    ['the name', Object.assign(new Error('failure'), {name: 'NVDA 12345.67'})],
    ['a property', Object.assign(new Error('failure'), {symbol: 'NVDA'})],
    ['a thrown object', {symbol: 'NVDA', amount: 12345.67}],
    ['a thrown string', 'NVDA 12345.67'],
  ])('no ticker or amount is sent from %s', async (_source, error) => {
    reporter.reportError(error);

    expect(await flushAndListEvents()).toHaveLength(1);
    expect(JSON.stringify(mockSend.mock.calls)).not.toMatch(PRIVATE_VALUES);
  });

  test("no ticker or amount is sent from Sentry's scope", async () => {
    Sentry.addBreadcrumb({type: 'http', data: {url: PRICES_URL}});
    Sentry.setContext('route', {name: 'Result', params: {amount: 12345.67}});
    Sentry.setTag('symbol', 'NVDA');

    reporter.reportError(createHermesError('scope failure'));

    expect(await flushAndListEvents()).toHaveLength(1);
    expect(JSON.stringify(mockSend.mock.calls)).not.toMatch(PRIVATE_VALUES);
  });

  test('tracing, replay, failed-request capture and screenshots are not installed', () => {
    const {integrations} = Sentry.getClient().getOptions();

    expect(integrations.map(({name}) => name).join()).not.toMatch(
      /Tracing|Replay|HttpClient|Screenshot|ViewHierarchy|Session/,
    );
  });

  test('an unreachable Sentry logs nothing', async () => {
    const consoleError = jest.spyOn(console, 'error');
    mockSend.mockRejectedValueOnce(new TypeError('Network request failed'));

    reporter.reportError(createHermesError('offline failure'));

    expect(await flushAndListEvents()).toHaveLength(1);
    expect(consoleError).not.toHaveBeenCalled();
  });
});
