import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {appPlugins} from './viteForApp.ts';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  base: '/console/',
  plugins: [appPlugins()],
  build: {outDir: '../dist/console', emptyOutDir: true, chunkSizeWarningLimit: 2000},
});
