import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const resolvePath = (path) => fileURLToPath(new URL(path, import.meta.url));

// The page calls its own origin, so the API needs no CORS.
const proxy = {
  '/api': {
    target: process.env.API_URL ?? 'http://127.0.0.1:8000',
    ws: true,
    rewrite: (path) => path.replace(/^\/api/, ''),
  },
};

// Vite watches files outside its root one by one, and loses any that git replaces.
const watchSourcePlugin = {
  name: 'watch-source',
  configureServer(server) {
    server.watcher.add(resolvePath('../../src'));
  },
};

export default defineConfig({
  root: resolvePath('.'),
  plugins: [
    watchSourcePlugin,
    rnw({
      // Animations silently do nothing unless the libraries that hold worklets pass through Babel.
      // The dev server serves its own copies of them, from .vite/deps.
      exclude: /\/node_modules\/(?!react-native|@react-native|(\.vite\/deps\/)?@gorhom)/,
      babel: { plugins: ['react-native-worklets/plugin'] },
    }),
  ],
  server: { proxy },
  preview: { proxy },
  build: {
    outDir: resolvePath('../../build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
  },
});
