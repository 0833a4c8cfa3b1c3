// Shared by `npm run dev` and the Playwright tests, which both run the server from this checkout.
const { spawnSync } = require('node:child_process');
const { once } = require('node:events');
const { existsSync } = require('node:fs');
const { createServer } = require('node:net');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');

const ROOT_DIRECTORY = path.resolve(__dirname, '..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const VITE_CONFIG = 'dev/preview/vite.config.mjs';
const STARTUP_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 200;

function assertServerPackagesInstalled() {
  if (!existsSync(PYTHON) || spawnSync(PYTHON, ['-c', 'import uvicorn']).status !== 0) {
    throw new Error(
      "The server's packages are not installed in server/.venv. Run:\n" +
        '  python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
    );
  }
}

/** Runs `python -m <moduleArguments>` to its end, with `dealerlane` and `dev` importable. */
function runPythonModule(moduleArguments, { env, stdio }) {
  const { status, stderr } = spawnSync(PYTHON, ['-m', ...moduleArguments], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...env, PYTHONPATH: ROOT_DIRECTORY },
    stdio,
  });
  if (status !== 0) {
    const summary = `python -m ${moduleArguments.join(' ')} exited with status ${status}.`;
    throw new Error(stderr ? `${summary}\n${stderr}` : summary);
  }
}

async function assertPortAvailable({ host, port, settingName }) {
  const probe = createServer();
  try {
    await once(probe.listen(port, host), 'listening');
  } catch (error) {
    throw new Error(
      `Cannot listen on ${host}:${port} (${error.code}). Free the port, or set ${settingName}.`,
    );
  }
  await once(probe.close(), 'close');
}

/** Polls `url` until it answers with a 2xx status. Rejects as soon as `hasExited()` is true. */
async function waitUntilReady(url, hasExited) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    if (hasExited()) {
      throw new Error(`The process for ${url} exited before it was ready.`);
    }
    const response = await fetch(url).catch(() => null);
    if (response?.ok) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${STARTUP_TIMEOUT_MS} ms.`);
}

module.exports = {
  PYTHON,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  VITE_CONFIG,
  assertPortAvailable,
  assertServerPackagesInstalled,
  runPythonModule,
  waitUntilReady,
};
