import { fileURLToPath } from 'node:url';

import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const resolvePath = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const port = Number(process.env.PREVIEW_PORT ?? 5173);

export default defineConfig({
  root: resolvePath('.'),
  publicDir: resolvePath('../../assets/map'),
  cacheDir: resolvePath('../../node_modules/.vite'),
  define: { PREVIEW_API_URL: JSON.stringify(`http://localhost:${process.env.API_PORT ?? 8000}`) },
  plugins: [
    rnw({ babel: { plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]] } }),
  ],
  optimizeDeps: {
    // Imported by the excluded packages, where Vite does not discover dependencies.
    include: ['react-native-gesture-handler', 'react-native-reanimated', 'react-native-svg'],
    exclude: [
      // Their worklets need the Babel plugin, which does not run on pre-bundled dependencies.
      'react-native-sortables',
      'react-native-zoom-toolkit',
      // Each newly imported icon would otherwise bundle every dependency again.
      'lucide-react-native',
    ],
  },
  build: {
    outDir: resolvePath(`../../build/preview-${port}`),
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
  },
  server: { port, strictPort: true },
  preview: { port, strictPort: true },
});
