// Adds the browser preview to the app's configuration.
const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../metro.config');
const { createPreviewMiddleware } = require('./createPreviewMiddleware');

/** The preview's only mapping is its renderer. */
const resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(
    { ...context, preferNativePlatform: false },
    moduleName === 'react-native' ? 'react-native-web' : moduleName,
    platform,
  );

module.exports = mergeConfig(appConfig, {
  resolver: { platforms: ['web'], resolveRequest },
  server: { enhanceMiddleware: createPreviewMiddleware },
});
