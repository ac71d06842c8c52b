const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directory) {
  const escapedPath = path.join(__dirname, directory, '/').replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^${escapedPath}`);
}

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: ['server', 'build', 'screenshots'].map(createDirectoryPattern),
  },
});
