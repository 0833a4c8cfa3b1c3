import { existsSync } from 'node:fs';
import path from 'node:path';

const {
  TEST_DATABASE_URL = 'postgresql://localhost/dealerlane_test',
  E2E_API_PORT = '8200',
  E2E_PREVIEW_PORT = '8300',
  E2E_PREVIEW_URL,
  CHROMIUM_PATH,
  PATH,
} = process.env;

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_CHROMIUM_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** A running Vite dev server that proxies to E2E_API_PORT. It replaces the built preview. */
export const EXTERNAL_PREVIEW_URL = E2E_PREVIEW_URL;

export function getServerSettings() {
  const databaseUrl = new URL(TEST_DATABASE_URL);
  databaseUrl.pathname += '_e2e';
  return {
    databaseUrl: databaseUrl.href,
    apiPort: Number(E2E_API_PORT),
    previewPort: Number(E2E_PREVIEW_PORT),
  };
}

export function findChromium() {
  const candidatePaths = CHROMIUM_COMMANDS.flatMap((command) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, command)),
  );
  const chromiumPath =
    CHROMIUM_PATH ?? [...candidatePaths, ...MACOS_CHROMIUM_PATHS].find(existsSync);
  if (!chromiumPath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return chromiumPath;
}
