const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { createPreviewMiddleware } = require('./dev/createPreviewMiddleware');

const defaultConfig = getDefaultConfig(__dirname);

/** The browser preview's only mapping is its renderer. */
const resolveRequest = (context, moduleName, platform) =>
  platform === 'web'
    ? context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === 'react-native' ? 'react-native-web' : moduleName,
        platform,
      )
    : context.resolveRequest(context, moduleName, platform);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    platforms: [...defaultConfig.resolver.platforms, 'web'],
    resolveRequest,
  },
  server: { enhanceMiddleware: createPreviewMiddleware },
});
