const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

const defaultConfig = getDefaultConfig(__dirname);
const serverUrl = process.env.RINGOUT_SERVER_URL;

/** Gradle and Xcode both bundle through Metro, so this check fails either release build. */
async function getTransformOptions(entryPoints, options, getDependenciesOf) {
  if (!options.dev && !/^https:\/\/[^\s/]+\/?$/.test(serverUrl)) {
    throw new Error(
      `A release bundle needs an https origin in RINGOUT_SERVER_URL, not ${JSON.stringify(serverUrl)}.`,
    );
  }
  return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependenciesOf);
}

const config = mergeConfig(defaultConfig, {
  // Build settings are inlined by Babel, so they are part of the cache key.
  cacheVersion: JSON.stringify([serverUrl, process.env.RINGOUT_SENTRY_DSN]),
  resolver: { blockList: [new RegExp(`^${__dirname}/(server|build)/`)] },
  transformer: { getTransformOptions },
});

// Sentry adds the debug IDs that match a crash to its source map.
module.exports = withSentryConfig(
  withNativeWind(config, {
    input: './global.css',
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  }),
);
