/** Teaches Vite to draw React Native in a browser. It swaps in no stand-in: main.tsx hands those in. */
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx'];
const webFilesFirst = [...EXTENSIONS.map(ending => `.web${ending}`), ...EXTENSIONS, '.json'];

const OUR_CODE = /^(?!.*node_modules).*\.tsx?(\?|$)/;
const MOTION_LIBRARIES =
  /node_modules[\\/]react-native-(gesture-handler|reanimated|worklets)[\\/].*\.js$/;

/** Gesture and animation callbacks need the closures that this Babel step records. */
const worklets = (...files: RegExp[]): Plugin => ({
  name: 'worklets',
  transform: {
    filter: { id: files, code: /worklet|reanimated|gesture-handler/ },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
});

export default defineConfig(({ mode }) => ({
  cacheDir: '../node_modules/.vite',
  envDir: false,
  logLevel: 'warn',
  clearScreen: false,
  plugins: [react(), worklets(OUR_CODE, MOTION_LIBRARIES)],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: webFilesFirst,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: webFilesFirst },
      plugins: [worklets(MOTION_LIBRARIES)],
    },
  },
  build: {
    minify: mode === 'production',
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
}));
