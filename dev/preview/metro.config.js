const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const projectRoot = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(projectRoot), {
  projectRoot,
  reporter: { update: () => undefined },
  resolver: {
    platforms: ['web'],
    resolverMainFields: ['browser', 'module', 'main'],
    unstable_conditionNames: [],
    blockList: [new RegExp(`^${projectRoot}/(server|build)/`)],
    useWatchman: false,
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        {
          ...context,
          preferNativePlatform: false,
          // Devices load pdf-lib's CommonJS build. Its ES build imports tslib 1, which Metro cannot link.
          mainFields: moduleName.includes('pdf-lib') ? ['main'] : context.mainFields,
        },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: { assetRegistryPath: 'react-native-web/dist/modules/AssetRegistry' },
});
