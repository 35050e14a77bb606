const resolveWithPreset = require('@react-native/jest-preset/jest/resolver');
const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

/** Metro reads the bottom sheet's `react-native` field, so tests do too. */
function selectNativeEntry(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest;
}

// Jest takes one resolver, so Reanimated's is chained with the preset's.
module.exports = (request, options) =>
  resolveWithReanimated(request, {
    ...options,
    defaultResolver: (path, resolverOptions) =>
      resolveWithPreset(path, {
        ...resolverOptions,
        defaultResolver: options.defaultResolver,
        packageFilter: selectNativeEntry,
      }),
  });
