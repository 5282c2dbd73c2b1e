import {once} from 'node:events';
import {createServer} from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface Ports {
  preview: number;
  api: number;
  provider: number;
  metro: number;
}

function listConsecutivePorts(base: number): Ports {
  return {preview: base, api: base + 1, provider: base + 2, metro: base + 3};
}

export function getDevPorts(): Ports {
  return process.env.PORT_BASE
    ? listConsecutivePorts(Number(process.env.PORT_BASE))
    : {preview: 5173, api: 8080, provider: 8090, metro: 8081};
}

/** Distinct from the development ports, so that tests can run beside `npm run dev`. */
export function getE2ePorts(): Ports {
  return listConsecutivePorts(Number(process.env.E2E_PORT_BASE || 15173));
}

export function getLocalUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

export async function assertPortFree(
  port: number,
  processName: string,
): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening').catch(error => {
    throw new Error(
      `Port ${port} (${processName}) is not available: ${error.code}. Free it, or set PORT_BASE (E2E_PORT_BASE for tests).`,
    );
  });
  await once(server.close(), 'close');
}
