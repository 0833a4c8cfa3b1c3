import { TurboModuleRegistry } from 'react-native';

const DEVELOPMENT_API_PORT = 8000;

function getMetroHostname() {
  const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
  // A debug build that starts without Metro loads its embedded bundle from a file: URL.
  return scriptURL.match(/^https?:\/\/(\[[^\]]+\]|[^:/]+)/)?.[1] ?? 'localhost';
}

/** Returns the API's base URL, without a trailing slash. */
export function getApiAddress() {
  if (__DEV__) {
    return `http://${getMetroHostname()}:${DEVELOPMENT_API_PORT}`;
  }
  // babel.config.js validates this variable and inlines it into the release bundle.
  return process.env.DEALERLANE_API_URL.replace(/\/+$/, '');
}
