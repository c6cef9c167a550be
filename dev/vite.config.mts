import react from '@vitejs/plugin-react';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

// Libraries get their own browser builds. A .web.ts twin of ours cannot resolve.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [react()],
  define: {__DEV__: mode !== 'production', global: 'globalThis'},
  resolve: {
    extensions,
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
  },
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    // One file, as on a phone, so that nothing is fetched while the app runs.
    rolldownOptions: {moduleTypes, output: {codeSplitting: false}},
    chunkSizeWarningLimit: 5000,
  },
}));
