import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import {
  PYTHON,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  VITE_CONFIG,
  assertPortAvailable,
  runPythonModule,
  waitUntilReady,
} from '../../dev/localServer';

const HOST = '127.0.0.1';
const LOG_DIRECTORY = path.join(ROOT_DIRECTORY, 'test-results');

export const VITE = path.join(ROOT_DIRECTORY, 'node_modules/.bin/vite');
export const ADMINISTRATOR = { account: 'admin', password: 'e2e-admin-password' };

/** Starts `command` on `port`, and resolves to `{url, stop}` once `readyPath` answers. */
async function startServer({ command, commandArguments, cwd, env, port, settingName, readyPath }) {
  await assertPortAvailable({ host: HOST, port, settingName });
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logPath = path.join(LOG_DIRECTORY, `server-${port}.log`);
  const logFile = openSync(logPath, 'a');
  const child = spawn(command, [...commandArguments, '--host', HOST, '--port', String(port)], {
    cwd,
    env: { ...process.env, ...env },
    stdio: ['ignore', logFile, logFile],
  });
  closeSync(logFile);
  const exit = once(child, 'exit');
  const stop = async () => {
    child.kill('SIGKILL');
    await exit;
  };

  const url = `http://${HOST}:${port}`;
  try {
    await waitUntilReady(url + readyPath, () => child.exitCode !== null);
  } catch (error) {
    await stop();
    throw new Error(`${error.message} See ${logPath}.`);
  }
  return { url, stop };
}

/** Replaces the database with one that holds the sample data or only ADMINISTRATOR. */
export function createDatabase({ databaseUrl, hasSampleData }) {
  const env = { DATABASE_URL: databaseUrl };
  runPythonModule(['dev.create_database', '--replace'], { env });
  runPythonModule(['dealerlane.cli', 'migrate'], { env });
  if (hasSampleData) {
    runPythonModule(['dev.sample_data'], { env });
  } else {
    runPythonModule(['dealerlane.cli', 'create-admin', '--account', ADMINISTRATOR.account], {
      env: { ...env, ADMIN_PASSWORD: ADMINISTRATOR.password },
    });
  }
}

/** With `clockTime`, an ISO 8601 instant, the API's clock starts there. */
export function startApi({ databaseUrl, apiPort, clockTime }) {
  const appPath = clockTime ? 'dev.moved_clock:app' : 'dealerlane.main:app';
  return startServer({
    command: PYTHON,
    commandArguments: ['-m', 'uvicorn', appPath, '--app-dir', ROOT_DIRECTORY],
    cwd: SERVER_DIRECTORY,
    env: { DATABASE_URL: databaseUrl, CLOCK_TIME: clockTime },
    port: apiPort,
    settingName: 'E2E_API_PORT',
    readyPath: '/health',
  });
}

export function startPreview({ previewPort, apiUrl }) {
  return startServer({
    command: VITE,
    commandArguments: ['preview', '--config', VITE_CONFIG, '--strictPort'],
    cwd: ROOT_DIRECTORY,
    env: { API_URL: apiUrl },
    port: previewPort,
    settingName: 'E2E_PREVIEW_PORT',
    readyPath: '/',
  });
}
