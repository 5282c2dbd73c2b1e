import path from 'node:path';
import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const projectDirectory = path.join(import.meta.dirname, '../..');

const extensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const webFirstExtensions = [
  ...extensions.map(extension => `.web${extension}`),
  ...extensions,
];

/** Worklets need their Babel plugin on the web too, in the libraries as well as in the app. */
function compileWorklets(include: RegExp): ReturnType<typeof babel> {
  return babel({
    include,
    exclude: /rolldown\/runtime/,
    plugins: ['react-native-worklets/plugin'],
  });
}

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  // One cache for each port, so that previews can run side by side.
  cacheDir: path.join(
    projectDirectory,
    `node_modules/.vite/${process.env.PORT}`,
  ),
  define: {__DEV__: 'true', global: 'globalThis'},
  plugins: [react(), compileWorklets(/^(?!.*node_modules).*\.tsx?$/)],
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: webFirstExtensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [
        compileWorklets(
          /react-native-(gesture-handler|reanimated|worklets)[/\\].*\.js$/,
        ),
      ],
      resolve: {extensions: webFirstExtensions},
    },
  },
  server: {
    host: '127.0.0.1',
    port: Number(process.env.PORT),
    strictPort: true,
    // An edit must not reload the page in the middle of a test.
    watch: mode === 'test' ? null : {},
  },
}));
