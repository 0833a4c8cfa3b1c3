// `npm run dev`: prepares the database, then runs the API, Metro and the browser preview.
import concurrently from 'concurrently';

import {
  SERVER_DIRECTORY,
  VITE_CONFIG,
  assertPortAvailable,
  assertServerPackagesInstalled,
  runPythonModule,
  waitUntilReady,
} from './localServer.js';

const {
  DATABASE_URL = 'postgresql://localhost/dealerlane_dev',
  API_PORT = '8000',
  PREVIEW_PORT = '5173',
  METRO_PORT = '8081',
  DEV_LAN,
} = process.env;

const LOOPBACK_HOST = '127.0.0.1';
// The sample logins are public, so the network reaches the API and Metro only on request.
const isOpenToLan = DEV_LAN === '1';
const host = isOpenToLan ? '0.0.0.0' : LOOPBACK_HOST;
const apiUrl = `http://${LOOPBACK_HOST}:${API_PORT}`;
const previewUrl = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;

async function assertPortsAvailable() {
  await assertPortAvailable({ host, port: API_PORT, settingName: 'API_PORT' });
  await assertPortAvailable({ host, port: METRO_PORT, settingName: 'METRO_PORT' });
  await assertPortAvailable({
    host: LOOPBACK_HOST,
    port: PREVIEW_PORT,
    settingName: 'PREVIEW_PORT',
  });
}

function prepareDatabase() {
  const options = { env: { DATABASE_URL }, stdio: 'inherit' };
  runPythonModule(['dev.create_database'], options);
  runPythonModule(['dealerlane.cli', 'migrate'], options);
  runPythonModule(['dev.sample_data'], options);
}

function startProcesses() {
  return concurrently(
    [
      {
        name: 'api',
        command: `.venv/bin/python -m uvicorn dealerlane.main:app --reload --reload-dir dealerlane --log-level warning --host ${host} --port ${API_PORT}`,
        cwd: SERVER_DIRECTORY,
        env: { DATABASE_URL },
      },
      {
        name: 'preview',
        command: `vite --config ${VITE_CONFIG} --logLevel warn --host ${LOOPBACK_HOST} --port ${PREVIEW_PORT} --strictPort`,
        env: { API_URL: apiUrl },
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --host ${host} --port ${METRO_PORT}`,
      },
    ],
    { padPrefix: true, prefixColors: 'auto' },
  );
}

function printAddresses() {
  console.log(`
Dealerlane is running. Ctrl+C stops it.
  Preview  ${previewUrl}
  API      ${apiUrl}
  Metro    http://${LOOPBACK_HOST}:${METRO_PORT}

${
  isOpenToLan
    ? 'The API and Metro are open to your network, and the sample logins work there too.'
    : 'For a phone on your Wi-Fi, run DEV_LAN=1 npm run dev.'
}
`);
}

async function runProcesses() {
  const { commands, result } = startProcesses();
  const [api, preview, metro] = commands;
  const stopAll = () => commands.forEach((command) => command.kill());

  api.close.subscribe(stopAll);
  preview.close.subscribe(stopAll);
  // Metro crashes on Node older than 22.13, and the API and the preview are usable without it.
  metro.close.subscribe(({ killed }) => {
    if (!killed) {
      console.warn(
        `Metro exited; the API and the preview keep running. Metro needs Node 22.13 or later, and this is ${process.version}.`,
      );
    }
  });

  const hasExited = () => api.state !== 'started' || preview.state !== 'started';
  Promise.all([`${apiUrl}/health`, previewUrl].map((url) => waitUntilReady(url, hasExited))).then(
    printAddresses,
    (error) => {
      console.error(error.message);
      stopAll();
    },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
}

try {
  assertServerPackagesInstalled();
  await assertPortsAvailable();
  prepareDatabase();
  await runProcesses();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
