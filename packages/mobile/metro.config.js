const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists dependencies and links workspaces at the repository root.
  watchFolders: [path.resolve(__dirname, '../..')],
});
