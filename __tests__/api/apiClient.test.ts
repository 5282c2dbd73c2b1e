import {createApiClient} from '@api/apiClient';
import {getErrorKind} from '@api/apiError';
import {createFakeApi} from '../../dev/servers/fakeApi';
import {createFakeNetwork} from '../../dev/fakes/fakeNetwork';

const BASE_URL = 'https://api.hindworth.test';
const PRICES = {
  symbol: 'AAPL',
  points: [
    {date: '2015-01-02', close: 27.3325, adjClose: 24.3},
    {date: '2015-02-05', close: 29.985, adjClose: null},
  ],
  dividends: [
    {exDate: '2015-02-05', payDate: '2015-02-12', amountPerShare: 0.1175},
  ],
  isStale: false,
};

function createStubbedClient(response) {
  return createApiClient(BASE_URL, async () => response);
}

function createFakeClient(condition = 'online') {
  const server = createFakeApi({unitsPerUsd: {EUR: 0.8}});
  const network = createFakeNetwork(server);
  network.setCondition(condition);
  return {
    server,
    network,
    client: createApiClient(BASE_URL, network.sendRequest),
  };
}

describe('requests', () => {
  test('a price request has only the symbol', async () => {
    const {client, network} = createFakeClient();

    await client.fetchPrices('PTON');

    expect(network.requests[0].url).toBe(`${BASE_URL}/prices?symbol=PTON`);
    expect([...network.requests[0].headers]).toEqual([]);
  });

  test('a search query is escaped', async () => {
    const {client, network} = createFakeClient();

    await client.searchAssets('S&P 500%#');

    expect(network.requests[0].url).toBe(
      `${BASE_URL}/assets?q=S%26P%20500%25%23`,
    );
  });

  test('events reach the server unchanged', async () => {
    const {client, server} = createFakeClient();
    const event = {
      id: 'event-1',
      name: 'share',
      occurredAt: '2027-01-08T10:00:00.000Z',
      installId: 'install-1',
    };

    await client.sendEvents([event]);

    expect(server.getEvents()).toEqual([event]);
  });
});

describe('responses', () => {
  test('prices become columns of dates and closes, without adjClose', async () => {
    const client = createStubbedClient(Response.json(PRICES));

    expect((await client.fetchPrices('AAPL')).history).toEqual({
      dates: ['2015-01-02', '2015-02-05'],
      closes: [27.3325, 29.985],
      dividends: [{exDate: '2015-02-05', amountPerShare: 0.1175}],
    });
  });

  test('a stale history is marked', async () => {
    const client = createStubbedClient(
      Response.json({...PRICES, isStale: true}),
    );

    expect((await client.fetchPrices('AAPL')).isStale).toBe(true);
  });

  test('an exchange rate is USD for one unit of the currency', async () => {
    expect(await createFakeClient().client.fetchUsdRate('EUR')).toBe(1.25);
  });
});

describe('errors', () => {
  test.each([
    [400, 'invalidRequest'],
    [404, 'notFound'],
    [413, 'invalidRequest'],
    [429, 'rateLimited'],
    [500, 'server'],
    [502, 'server'],
    [504, 'timeout'],
  ])('status %d is %s, whatever the body', async (status, kind) => {
    const client = createStubbedClient(new Response('<html>', {status}));

    await expect(client.fetchPrices('AAPL')).rejects.toMatchObject({kind});
  });

  test('a network failure is unreachable', async () => {
    await expect(
      createFakeClient('offline').client.fetchPrices('AAPL'),
    ).rejects.toMatchObject({kind: 'unreachable'});
  });

  test.each([
    ['truncated JSON', JSON.stringify(PRICES).slice(0, -20)],
    ['HTML', '<html>'],
    ['no body', ''],
    ['no points', JSON.stringify({...PRICES, points: []})],
    ['one null close', JSON.stringify(PRICES).replace('29.985', 'null')],
  ])('status 200 with %s is a server error', async (_description, body) => {
    const client = createStubbedClient(new Response(body));

    expect(await client.fetchPrices('AAPL').catch(getErrorKind)).toBe('server');
  });

  test.each([0, null])(
    'an exchange rate of %s is a server error',
    async rate => {
      const client = createStubbedClient(Response.json({rate}));

      await expect(client.fetchUsdRate('EUR')).rejects.toMatchObject({
        kind: 'server',
      });
    },
  );

  test('the error message has no ticker', async () => {
    await expect(
      createFakeClient().client.fetchPrices('ZZZZ'),
    ).rejects.toMatchObject({message: 'API request failed with kind=notFound'});
  });
});

describe('timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function getErrorKindAfter(client, durationMs) {
    let kind = null;
    client.fetchPrices('AAPL').catch(error => {
      kind = error.kind;
    });
    await jest.advanceTimersByTimeAsync(durationMs);
    return kind;
  }

  test('a request is still pending just before 10 s', async () => {
    expect(
      await getErrorKindAfter(createFakeClient('timeout').client, 9999),
    ).toBeNull();
  });

  test('a request times out at 10 s', async () => {
    expect(
      await getErrorKindAfter(createFakeClient('timeout').client, 10_000),
    ).toBe('timeout');
  });

  test('a body that stalls after the headers times out too', async () => {
    const client = createApiClient(BASE_URL, async ({signal}) => {
      const body = new ReadableStream({
        start: controller =>
          signal.addEventListener('abort', () =>
            controller.error(signal.reason),
          ),
      });
      return new Response(body);
    });

    expect(await getErrorKindAfter(client, 10_000)).toBe('timeout');
  });
});
