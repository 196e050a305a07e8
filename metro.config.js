const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Build settings are inlined by Babel, so they are part of the cache key.
  cacheVersion: `${process.env.RINGOUT_SERVER_URL} ${process.env.RINGOUT_SENTRY_DSN}`,
  resolver: { blockList: [new RegExp(`^${__dirname}/(server|build)/`)] },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
