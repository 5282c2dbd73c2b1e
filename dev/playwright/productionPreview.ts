import path from 'node:path';
import {getE2ePorts, getLocalUrl} from '../commands/ports';

/** The first port after those of `getE2ePorts`. */
export function getProductionPreviewPort(): number {
  return Math.max(...Object.values(getE2ePorts())) + 1;
}

/** Builds the preview for production and serves it, with a proxy to `apiPort`, until this process exits. */
export async function startProductionPreview(
  port: number,
  apiPort: number,
): Promise<void> {
  const {build, preview} = await import('vite');
  process.env.PORT = String(port);
  process.env.VITE_API_BASE_URL = `${getLocalUrl(port)}/api`;
  process.env.VITE_PRICE_SOURCE = 'sample';
  const config = {
    configFile: 'dev/preview/vite.config.mts',
    logLevel: 'error',
    define: {__DEV__: 'false'},
    build: {
      outDir: path.resolve(`build/preview/${port}`),
      emptyOutDir: true,
      // Keeps function names in stack traces and CPU profiles.
      minify: false,
    },
    preview: {
      port,
      proxy: {
        '/api': {
          target: getLocalUrl(apiPort),
          rewrite: (url: string) => url.replace('/api', ''),
        },
      },
    },
  } as const;
  await build(config);
  await preview(config);
}
