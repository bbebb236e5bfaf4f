import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { transformAsync } from '@babel/core';
import sharp from 'sharp';
import { defineConfig, type Plugin } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.jsx',
  '.json',
];
const WORKLET_SOURCE_PATH =
  /\/src\/.*\.tsx?$|node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|keyboard-controller|actions-sheet)\/.*\.js$/;
const WORKLET_SYNTAX = /worklet|useAnimated|useDerived|Gesture\./;

/** Applies the same worklets Babel plugin that Metro applies. Resolves and replaces no module. */
const compileWorklets = (): Plugin => ({
  name: 'compile-worklets',
  enforce: 'pre',
  async transform(code, id) {
    if (!WORKLET_SOURCE_PATH.test(id) || !WORKLET_SYNTAX.test(code)) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: {
        plugins: id.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
      },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return result?.code ? { code: result.code, map: result.map } : null;
  },
});

/** Loads a PNG as Metro does on a 3x screen: the `@3x` file at the size of the imported file. */
const loadScaledImages = (): Plugin => ({
  name: 'load-scaled-images',
  enforce: 'pre',
  async load(id) {
    if (!id.endsWith('.png')) {
      return null;
    }
    const scaledPath = id.replace(/\.png$/, '@3x.png');
    const image = await readFile(existsSync(scaledPath) ? scaledPath : id);
    const { width, height } = await sharp(id).metadata();
    const uri = `data:image/png;base64,${image.toString('base64')}`;
    return `export default ${JSON.stringify({ uri, width, height })};`;
  },
});

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root: path.join(import.meta.dirname, 'preview'),
    define,
    plugins: [compileWorklets(), loadScaledImages()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
    },
    oxc: { jsx: { runtime: 'automatic' } },
    // Vite scans every import, dynamic ones included, before it serves the first page.
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define },
        plugins: [compileWorklets()],
      },
    },
    build: {
      // Keeps component names readable in errors and profiles.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        checks: { moduleLevelDirective: false, bundlerTimings: false },
      },
    },
    server: { host: '127.0.0.1', strictPort: true },
    preview: { host: '127.0.0.1' },
  };
});
