import {serve} from '@hono/node-server';
import {Hono} from 'hono';
import {cors} from 'hono/cors';
import {createFakeApi} from '../servers/fakeApi';
import {createFakeProvider, getFakeProviderEnv} from '../servers/fakeProvider';
import {assertPortFree, getLocalUrl, LOOPBACK_HOST} from './ports';
import {getApiHost} from './processes';

/** Serves until this process exits. */
export async function startFakeApi(port: number): Promise<void> {
  await assertPortFree(port, 'fake API');
  const app = new Hono().use(cors()).mount('/', createFakeApi());
  serve({fetch: app.fetch, hostname: getApiHost(), port});
}

/** Serves until this process exits. Returns the variables that point the server at it. */
export async function startFakeProvider(
  port: number,
): Promise<Record<string, string>> {
  await assertPortFree(port, 'fake provider');
  serve({fetch: createFakeProvider().fetch, hostname: LOOPBACK_HOST, port});
  return getFakeProviderEnv(getLocalUrl(port));
}
