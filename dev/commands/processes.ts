import {getLocalUrl, LOOPBACK_HOST, type Ports} from './ports';

/** A long-running process that serves HTTP on `port`. */
export interface ProcessConfig {
  name: string;
  command: string;
  port: number;
  /** Responds with a 2xx status once the process is ready. */
  readinessPath: string;
  cwd?: string;
  env?: Record<string, string>;
}

export function getApiHost(): string {
  return process.env.API_HOST || LOOPBACK_HOST;
}

export function configureMetro(ports: Ports): ProcessConfig {
  return {
    name: 'metro',
    command: `react-native start --port ${ports.metro} --no-interactive`,
    port: ports.metro,
    readinessPath: '/status',
  };
}

interface PreviewConfig {
  mode?: 'development' | 'test';
  /** Names the preview's price cache, so that sample and live prices are cached separately. */
  priceSource?: 'sample' | 'live';
}

export function configurePreview(
  ports: Ports,
  {mode = 'development', priceSource = 'sample'}: PreviewConfig = {},
): ProcessConfig {
  return {
    name: 'preview',
    command: `vite --config dev/preview/vite.config.mts --mode ${mode} --logLevel warn`,
    port: ports.preview,
    readinessPath: '/',
    env: {
      PORT: String(ports.preview),
      VITE_API_BASE_URL: getLocalUrl(ports.api),
      VITE_PRICE_SOURCE: priceSource,
    },
  };
}

export function configureServer(
  ports: Ports,
  env: Record<string, string>,
): ProcessConfig {
  return {
    name: 'server',
    command: 'cargo run --locked',
    port: ports.api,
    readinessPath: '/health',
    // Cargo reads server/.cargo/config.toml only from inside that directory.
    cwd: 'server',
    env: {
      BIND_ADDRESS: `${getApiHost()}:${ports.api}`,
      CORS_ALLOWED_ORIGINS: `${getLocalUrl(ports.preview)},http://localhost:${ports.preview}`,
      ...env,
    },
  };
}
