import { TurboModuleRegistry } from 'react-native';

import { getApiAddress } from './apiAddress';

function setScriptUrl(scriptURL) {
  jest
    .spyOn(TurboModuleRegistry, 'getEnforcing')
    .mockReturnValue({ getConstants: () => ({ scriptURL }) });
}

function setReleaseApiUrl(apiUrl) {
  jest.replaceProperty(global, '__DEV__', false);
  jest.replaceProperty(process, 'env', { ...process.env, DEALERLANE_API_URL: apiUrl });
}

afterEach(() => jest.restoreAllMocks());

describe('in a debug build', () => {
  it.each([
    ['http://localhost:8081/index.bundle?platform=ios', 'http://localhost:8000'],
    ['http://laptop.example:8081/index.bundle', 'http://laptop.example:8000'],
    ['http://[::1]:8081/index.bundle', 'http://[::1]:8000'],
  ])("uses port 8000 on Metro's host for %s", (scriptUrl, expectedAddress) => {
    setScriptUrl(scriptUrl);

    expect(getApiAddress()).toBe(expectedAddress);
  });

  it('uses localhost when the bundle is embedded', () => {
    setScriptUrl('file:///Dealerlane.app/main.jsbundle');

    expect(getApiAddress()).toBe('http://localhost:8000');
  });
});

describe('in a release build', () => {
  it('uses DEALERLANE_API_URL', () => {
    setReleaseApiUrl('https://api.example.com');

    expect(getApiAddress()).toBe('https://api.example.com');
  });

  it('removes a trailing slash', () => {
    setReleaseApiUrl('https://example.com/dealerlane/');

    expect(getApiAddress()).toBe('https://example.com/dealerlane');
  });
});
