import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {appPlugins} from '../../console/viteForApp.ts';

const here = (file: string): string => fileURLToPath(new URL(file, import.meta.url));

export default defineConfig({
  root: here('.'),
  base: '/preview/',
  plugins: [appPlugins()],
  build: {
    // Left readable, so that an error names our own functions.
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {input: ['app.html', 'panel.html', 'enter.html', 'wallet.html'].map(here)},
  },
});
