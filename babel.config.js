function assertReleaseApiUrl(apiUrl) {
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(
      'A release bundle needs DEALERLANE_API_URL set to an https:// address, ' +
        `got ${JSON.stringify(apiUrl)}. See docs/phone-builds.md.`,
    );
  }
}

module.exports = (api) => {
  const plugins = [];
  if (api.env('production')) {
    assertReleaseApiUrl(process.env.DEALERLANE_API_URL);
    plugins.push(['transform-inline-environment-variables', { include: ['DEALERLANE_API_URL'] }]);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    // The worklets plugin must stay last.
    plugins: [...plugins, 'react-native-worklets/plugin'],
  };
};
