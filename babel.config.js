function getReleaseApiUrl() {
  const apiUrl = process.env.DEALERLANE_API_URL;
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(
      'A release bundle needs DEALERLANE_API_URL set to an https:// address, ' +
        `got ${JSON.stringify(apiUrl)}. See docs/phone-builds.md.`,
    );
  }
  return apiUrl;
}

/** A Babel plugin that replaces `process.env.DEALERLANE_API_URL` with `apiUrl`. */
function inlineApiUrl({ types }, { apiUrl }) {
  return {
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern('process.env.DEALERLANE_API_URL')) {
          path.replaceWith(types.stringLiteral(apiUrl));
        }
      },
    },
  };
}

module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ...(api.env('production') ? [[inlineApiUrl, { apiUrl: getReleaseApiUrl() }]] : []),
    // The worklets plugin must stay last.
    'react-native-worklets/plugin',
  ],
});
