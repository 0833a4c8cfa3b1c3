// Makes the release bundles for Android and iOS, compiles them with Hermes and prints their sizes.
// Fails if a bundle holds development code or lacks the API's address.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|e2e)\/|^src\/.*\.test\.jsx?$/;
const HERMES_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;
// The hermes-compiler package has no binary for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform === 'darwin' || process.arch === 'x64';

const apiUrl = process.env.DEALERLANE_API_URL ?? 'https://dealerlane.example.com';

function createBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const options = {
    '--platform': platform,
    '--dev': 'false',
    // As in the native builds, which leave optimisation to Hermes.
    '--minify': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': bundlePath,
    '--sourcemap-output': `${bundlePath}.map`,
  };
  // Metro's cache outlives a change to babel.config.js, so the native builds reset it too.
  const commandArguments = ['bundle', '--reset-cache', ...Object.entries(options).flat()];
  execFileSync('node_modules/.bin/react-native', commandArguments, {
    env: { ...process.env, DEALERLANE_API_URL: apiUrl },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return bundlePath;
}

function compileBundle(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMES_COMPILER, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return bytecodePath;
}

function assertReleaseContent(bundlePath) {
  const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const sourcePaths = sections
    .flatMap(({ map }) => map.sources)
    .map((source) => path.relative('.', source));
  // Without this check, a change in the source map's path format would pass any bundle.
  if (!sourcePaths.includes('index.js')) {
    throw new Error(`${bundlePath}.map does not list index.js.`);
  }
  const developmentPaths = sourcePaths.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentPaths.length > 0) {
    throw new Error(`${bundlePath} holds development code: ${developmentPaths.join(', ')}`);
  }
  if (!readFileSync(bundlePath, 'utf8').includes(apiUrl)) {
    throw new Error(`${bundlePath} does not hold DEALERLANE_API_URL=${apiUrl}.`);
  }
}

const formatFileSize = (filePath) => `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const platform of ['android', 'ios']) {
  const bundlePath = createBundle(platform);
  assertReleaseContent(bundlePath);
  const bytecodeSummary = HAS_HERMES_COMPILER
    ? `${formatFileSize(compileBundle(bundlePath))} of Hermes bytecode`
    : `not compiled, because hermesc does not run on ${process.arch}`;
  console.log(`${platform}: ${formatFileSize(bundlePath)} of JavaScript, ${bytecodeSummary}`);
}
