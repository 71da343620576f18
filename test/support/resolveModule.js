const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

const preferNativeEntry = manifest =>
  typeof manifest['react-native'] === 'string'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;

/**
 * Loads gesture-handler from its source, as Metro does. In its CommonJS build,
 * Babel does not recognize the swipe's callbacks as worklets.
 */
module.exports = (request, options) =>
  resolveWithReanimated(
    request,
    request.startsWith('react-native-gesture-handler')
      ? { ...options, packageFilter: preferNativeEntry }
      : options,
  );
