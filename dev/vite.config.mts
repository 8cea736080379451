import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, normalizePath, type Plugin } from 'vite';

function resolvePath(relativePath: string): string {
  return normalizePath(fileURLToPath(new URL(relativePath, import.meta.url)));
}

const SOURCE_DIRECTORY = resolvePath('../src/');
const EXTENSIONS = ['.mjs', '.js', '.ts', '.jsx', '.tsx', '.json'];
/** React Native libraries publish their browser code as `*.web.js`. */
const WEB_FIRST_EXTENSIONS = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS];
/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Runs the worklets Babel plugin over the app's sources, as Metro does. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, filename) {
      if (!filename.startsWith(SOURCE_DIRECTORY) || !/worklet|reanimated|gesture-h/.test(code)) {
        return null;
      }
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('x') ? ['typescript', 'jsx'] : ['typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? code, map: result?.map };
    },
  };
}

export default defineConfig(({ mode }) => {
  const server = { host: '127.0.0.1', port: Number(process.env.PORT ?? 5173), strictPort: true };
  return {
    root: resolvePath('.'),
    plugins: [createWorkletsPlugin()],
    define: { global: 'globalThis', 'process.env': '{}', __DEV__: mode !== 'production' },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: WEB_FIRST_EXTENSIONS },
    optimizeDeps: {
      rolldownOptions: { resolve: { extensions: WEB_FIRST_EXTENSIONS }, moduleTypes: MODULE_TYPES },
    },
    build: {
      outDir: resolvePath('../build/preview'),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
    server,
    preview: server,
  };
});
