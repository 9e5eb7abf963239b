import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {transformWithOxc, type InlineConfig, type Plugin} from 'vite';

export const PAGES = {
  dev: 'dev/page/index.html',
  app: 'dev/browser/index.html',
  panel: 'dev/panel/index.html',
};

// Libraries keep their browser code in `.web` files. The project has none of its own.
const extensions = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.tsx?$/, exclude: /node_modules/},
      code: /react-native-(reanimated|gesture-handler)/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        plugins: ['react-native-worklets/plugin'],
        sourceMaps: true,
      });
      return {code: result?.code ?? source, map: result?.map};
    },
  },
};

// This library ships JSX in .js files, as Metro allows.
const qrCodeJsx: Plugin = {
  name: 'qr-code-jsx',
  enforce: 'pre',
  transform: {
    filter: {id: /react-native-qrcode-svg\/.*\.js$/},
    handler: (source, id) => transformWithOxc(source, id, {lang: 'jsx'}),
  },
};

export function viteConfig(mode: 'development' | 'production'): InlineConfig {
  const define = {__DEV__: String(mode === 'development'), global: 'globalThis'};
  return {
    configFile: false,
    mode,
    define,
    logLevel: 'error',
    appType: 'mpa',
    plugins: [react(), worklets, qrCodeJsx],
    resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
    optimizeDeps: {
      entries: Object.values(PAGES),
      rolldownOptions: {plugins: [qrCodeJsx], resolve: {extensions}, transform: {define}},
    },
  };
}
