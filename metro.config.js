const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines this variable, so a transform cached under another value must not be reused.
  cacheVersion: `DEALERLANE_API_URL=${process.env.DEALERLANE_API_URL ?? ''}`,
});
