const SERVER_PORT = 8080;

/**
 * The server runs on Metro's host: `localhost` for a simulator, `10.0.2.2` for an
 * emulator, the computer's LAN address for an iPhone. An embedded bundle has no host.
 */
export function getLocalServerUrl(bundleUrl: string): string {
  const host = /^https?:\/\/([^:/]+)/.exec(bundleUrl)?.[1] ?? 'localhost';
  return `http://${host}:${SERVER_PORT}`;
}
